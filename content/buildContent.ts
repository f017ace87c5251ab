import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { obtainDownloads, type Downloads } from './downloads';
import { writeGeneratedFile } from './output';
import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { CONTENT_STEPS, type ContentStep } from './steps';

const SHARED_INPUT_FILES = ['package-lock.json', 'content/manifest.json'];

function listSourceFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

function calculateFingerprint(step: ContentStep, downloads: Downloads): string {
  const hash = createHash('sha256').update([...downloads.keys()].join());
  const resolveInput = (inputPath: string): string =>
    path.join(PROJECT_DIRECTORY, inputPath);
  for (const filePath of [
    ...SHARED_INPUT_FILES.map(resolveInput),
    ...step.inputDirectories.map(resolveInput).flatMap(listSourceFiles),
  ]) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

async function runStepIfStale(
  step: ContentStep,
  downloads: Downloads,
): Promise<void> {
  const resolveOutput = (outputPath: string): string =>
    path.join(GENERATED_DIRECTORY, outputPath);
  const stampDirectory = `stamps/${step.name}`;
  const stampPath = `${stampDirectory}/${calculateFingerprint(step, downloads)}`;
  if (
    [stampPath, ...step.outputDirectories].map(resolveOutput).every(existsSync)
  )
    return;

  console.log(`Building content: ${step.name}`);
  for (const directory of [stampDirectory, ...step.outputDirectories].map(
    resolveOutput,
  )) {
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory, { recursive: true });
  }
  const { runStep } = await step.load();
  await runStep(downloads);
  writeGeneratedFile(stampPath, '');
}

/** Rebuilds stale content. A release build throws if a pinned download is missing. */
export async function buildContent({
  isRelease,
}: {
  isRelease: boolean;
}): Promise<void> {
  const { downloads, missingKeys } = await obtainDownloads();
  if (missingKeys.length > 0) {
    const message = `Not in CONTENT_MIRROR_DIRECTORY and not downloadable: ${missingKeys.join(', ')}`;
    if (isRelease) throw new Error(message);
    console.warn(message);
  }
  for (const step of CONTENT_STEPS) await runStepIfStale(step, downloads);
}
