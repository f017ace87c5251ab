import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIRECTORY } from './paths';

/** `outputPath` is relative to `content/generated`. */
export function writeGeneratedFile(
  outputPath: string,
  data: string | Uint8Array,
): void {
  const filePath = path.join(GENERATED_DIRECTORY, outputPath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

/** Writes a file that the app reads as `ContentReader.readText(dataPath)`. */
export function writeDataFile(dataPath: string, text: string): void {
  writeGeneratedFile(path.join('assets/data', dataPath), text);
}
