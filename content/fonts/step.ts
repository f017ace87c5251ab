import { readFileSync } from 'node:fs';
import { writeGeneratedFile } from '../output';
import { getPackageFilePath } from '../paths';

export const QURAN_FONT_PATH = getPackageFilePath(
  '@ghoran/text',
  'dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf',
);

/** Android finds a font by file name and iOS by PostScript name, so the two must be equal. */
const FONT_PATHS_BY_POSTSCRIPT_NAME = {
  'ScheherazadeNew-Regular': getPackageFilePath(
    '@expo-google-fonts/scheherazade-new',
    '400Regular/ScheherazadeNew_400Regular.ttf',
  ),
  'KFGQPCHAFSUthmanicScript-Regula': QURAN_FONT_PATH,
};

export function runStep(): void {
  for (const [name, sourcePath] of Object.entries(
    FONT_PATHS_BY_POSTSCRIPT_NAME,
  )) {
    writeGeneratedFile(`assets/fonts/${name}.ttf`, readFileSync(sourcePath));
  }
}
