import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../../sync';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const documents: Documents = {
  // The file stays in the cache, because Android's receiving app reads it after the sheet closes.
  shareJsonFile: async (name, text) => {
    const directory = `${CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
    await mkdir(directory);
    await writeFile(`${directory}/${name}`, text, 'utf8');
    await shareAsync(encodeURI(`file://${directory}/${name}`), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },
  pickFile: async () => {
    // Every type is offered, because mail and chat apps relabel a JSON attachment.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) return undefined;
    const path = decodeURIComponent(uri);
    return {
      byteCount: (await stat(path)).size,
      readText: () => readFile(path, 'utf8'),
    };
  },
  deleteCachedFiles: async () => {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = `${CachesDirectoryPath}/${name}`;
      if (await exists(directory)) await unlink(directory);
    }
  },
};
