import type { Voice, VoiceFile } from '../../../libs/core/api';
import { selectDownloadedVoices } from '../../../libs/redux/alerts';
import { recordsRemoved } from '../../../libs/redux/records';
import type { Platform } from '../../platform';
import type { DownloadRequest } from '../../platform/alerts';
import type { ServiceContext } from '../context';

export function getVoiceFileUrl(serverUrl: string, file: VoiceFile): string {
  return `${serverUrl}/voices/${file.remoteKey}`;
}

export function listVoiceFiles(voice: Voice): VoiceFile[] {
  return [voice, voice.clip];
}

export function getVoiceByteCount(voice: Voice): number {
  return voice.sizeBytes + voice.clip.sizeBytes;
}

/** Rejects unless the whole file arrived intact. */
export async function downloadVerifiedFile(
  { soundFiles, serverUrl }: Platform,
  file: VoiceFile,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): Promise<void> {
  const fileName = file.remoteKey;
  const { statusCode } = await soundFiles.downloadFile({
    ...options,
    fileName,
    url: getVoiceFileUrl(serverUrl, file),
  });
  if (statusCode !== 200)
    throw new Error(`Download of ${fileName} returned status ${statusCode}`);
  const sha256 = await soundFiles.calculateSha256(fileName);
  if (sha256 !== file.sha256)
    throw new Error(
      `SHA-256 of ${fileName} must be ${file.sha256}, received ${sha256}`,
    );
}

/** Makes a voice whose files are gone count as not downloaded, so that the Takbeer plays. */
export async function removeMissingVoices({
  store,
  platform,
}: ServiceContext): Promise<void> {
  const voices = selectDownloadedVoices(store.getState());
  if (voices.length === 0) return;
  const fileNames = await platform.soundFiles
    .listFileNames()
    .catch(() => undefined);
  const missingVoices = voices.filter(
    voice =>
      fileNames &&
      listVoiceFiles(voice).some(file => !fileNames.includes(file.remoteKey)),
  );
  store.dispatch(
    recordsRemoved(
      missingVoices.map(({ id }) => ({ type: 'downloadedVoice', id })),
    ),
  );
}
