import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { z } from 'zod';
import type { DeviceCloud } from '../../sync';

/** The only path in the Auto Backup rules under android/app/src/main/res/xml. */
const FILE_NAME = 'device-backup.json';

type TextByName = Record<string, string>;

function getPath(): string {
  return `${DocumentDirectoryPath}/${FILE_NAME}`;
}

async function readEntries(): Promise<TextByName> {
  if (!(await exists(getPath()))) return {};
  const text = await readFile(getPath(), 'utf8');
  try {
    return z.record(z.string(), z.string()).parse(JSON.parse(text));
  } catch {
    // The next sync replaces a damaged file with the device's records.
    return {};
  }
}

export function createAutoBackupStore(): DeviceCloud {
  // Android restores the file only while the app is not running.
  let cachedEntries: TextByName | undefined;

  async function getEntries(): Promise<TextByName> {
    return (cachedEntries ??= await readEntries());
  }

  /** No `text` removes the entry. The rename keeps a half-written file out of a backup. */
  async function writeEntry(name: string, text?: string): Promise<void> {
    const { [name]: _previousText, ...entries } = await getEntries();
    if (text !== undefined) entries[name] = text;
    const temporaryPath = `${getPath()}.tmp`;
    await writeFile(temporaryPath, JSON.stringify(entries), 'utf8');
    await moveFile(temporaryPath, getPath());
    cachedEntries = entries;
  }

  return {
    listFiles: async () =>
      Object.keys(await getEntries()).map(name => ({ name })),
    readFile: async name => (await getEntries())[name],
    writeFile: writeEntry,
    deleteFile: name => writeEntry(name),
    // Android tells an app neither whether backup is on nor when it runs.
    isAvailable: () => Promise.resolve(true),
    subscribe: () => () => undefined,
  };
}
