import { fileContentReader } from '../../../dev/platform/fileContentReader';
import { PAGE_COUNT } from '../../../libs/core/quran';
import { getMushafPageFile } from '../../../libs/core/quran/mushafPage';

export async function readContentFile(file) {
  return file.parse(await fileContentReader.readText(file.path));
}

/** Reads the built file of each page, by default its lines. */
export async function readPages(getFile = getMushafPageFile) {
  const pages = [];
  for (let page = 1; page <= PAGE_COUNT; page += 1)
    pages.push(await readContentFile(getFile(page)));
  return pages;
}

/** Returns one text for each ayah, from the built files. */
export async function readAyahTexts(getFile) {
  const entries = (await readPages(getFile)).flatMap(texts => [...texts]);
  return [...new Map(entries).values()];
}

export function listWords({ words, hasMarker }) {
  return hasMarker ? words.slice(0, -1) : words;
}
