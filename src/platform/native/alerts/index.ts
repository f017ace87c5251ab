import type { AlertCapabilities } from '../../alerts';
import { playSound } from './audio';
import { registerPeriodicTask } from './backgroundTasks';
import { createNotifications } from './notifications';
import { soundFiles } from './soundFiles';

export function createAlertAdapters(): AlertCapabilities {
  return {
    notifications: createNotifications(),
    audio: { playSound },
    soundFiles,
    backgroundTasks: { registerPeriodicTask },
  };
}
