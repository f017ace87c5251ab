import type { AudioPlayer, SoundFiles } from './audio';
import type { Notifications } from './notifications';

export type * from './audio';
export type * from './notifications';

interface BackgroundTasks {
  /**
   * `intervalMs` is a lower bound. Must be called while the entry module runs, so that it
   * applies to a background launch.
   */
  registerPeriodicTask: (
    intervalMs: number,
    runTask: () => Promise<void>,
  ) => void;
}

export interface AlertCapabilities {
  notifications: Notifications;
  audio: AudioPlayer;
  soundFiles: SoundFiles;
  backgroundTasks: BackgroundTasks;
}
