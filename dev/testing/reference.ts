import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../content/paths';

export const REFERENCE_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.REFERENCE_DIRECTORY ?? '../shared/reference',
);

export function readReferenceJson(filePath: string) {
  return JSON.parse(
    readFileSync(path.join(REFERENCE_DIRECTORY, filePath), 'utf8'),
  );
}
