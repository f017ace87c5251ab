import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_DIRECTORY } from '../../content/paths';
import type { ContentReader } from '../../libs/core/device';

/** Reads the generated content from disk, for tests and benchmarks under Node. */
export const fileContentReader: ContentReader = {
  readText: dataPath =>
    readFile(path.join(GENERATED_DIRECTORY, 'assets/data', dataPath), 'utf8'),
};
