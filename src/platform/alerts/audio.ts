import type { Sound } from '../../../libs/core/alerts';

export interface PlaybackOptions {
  playsInSilentMode: boolean;
  signal: AbortSignal;
}

export interface AudioPlayer {
  /**
   * Resolves when the sound ends, is aborted, or is suppressed or interrupted by the system.
   * Rejects if it cannot be loaded.
   */
  playSound: (sound: Sound, options: PlaybackOptions) => Promise<void>;
}

export interface DownloadRequest {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** The directory of downloaded sounds. */
export interface SoundFiles {
  listFileNames: () => Promise<string[]>;
  /** Also resolves after an HTTP error or a truncated body. A rejection may leave a partial file. */
  downloadFile: (request: DownloadRequest) => Promise<{ statusCode: number }>;
  calculateSha256: (fileName: string) => Promise<string>;
  /** Rejects if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}
