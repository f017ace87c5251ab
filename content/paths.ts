import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const GENERATED_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'content/generated',
);

/** Returns the path of a file in an installed package, whether or not the package exports it. */
export function getPackageFilePath(
  packageName: string,
  filePath: string,
): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName, filePath);
}
