import {
  BUNDLED_TAKBEER,
  isAudioStale,
  type LocalNotification,
  type Sound,
} from '../../../libs/core/alerts';
import type { Platform } from '../../platform';
import { createObservable, type Observable } from './createObservable';

interface ActivePlayback {
  notification?: LocalNotification;
  /** Identifies the control that started a preview. */
  previewId?: string;
}

export interface Playback {
  activePlayback: Observable<ActivePlayback | undefined>;
  /** Rejects if the sound cannot be loaded. */
  playPreview: (previewId: string, sound: Sound) => Promise<void>;
  stopPlayback: () => void;
}

export interface AlertPlayback extends Playback {
  /** Resolves once this sound, and any alert's sound that replaced it, has ended. */
  playAlert: (notification: LocalNotification) => Promise<void>;
}

/** Plays one sound at a time. A new sound replaces the current one, but speech never cuts an Athan. */
export function createPlayback({
  audio,
  clock,
  notifications,
}: Platform): AlertPlayback {
  const activePlayback = createObservable<ActivePlayback | undefined>(
    undefined,
  );
  let activeController: AbortController | undefined;
  let lastAlertId: string | undefined;
  let lastAlertEnd = Promise.resolve();

  function stopPlayback(): void {
    activeController?.abort();
    activePlayback.setValue(undefined);
  }

  async function playExclusively(
    playback: ActivePlayback,
    playSounds: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    activeController?.abort();
    activeController = new AbortController();
    const { signal } = activeController;
    activePlayback.setValue(playback);
    try {
      await playSounds(signal);
    } finally {
      if (!signal.aborted) {
        activeController = undefined;
        activePlayback.setValue(undefined);
      }
    }
  }

  async function playAlertSound(
    sound: Sound,
    isAthan: boolean,
    signal: AbortSignal,
  ): Promise<void> {
    // Android starts the service even when it hides the notification and its Stop action.
    const { areNotificationsAllowed, blockedModes } =
      await notifications.getPermissions();
    if (!areNotificationsAllowed || blockedModes.includes('athan')) return;
    const options = { signal, playsInSilentMode: false };
    try {
      await audio.playSound(sound, options);
    } catch {
      if (isAthan) await audio.playSound(BUNDLED_TAKBEER, options);
    }
  }

  async function playAlert(notification: LocalNotification): Promise<void> {
    if (
      !notification.playback ||
      isAudioStale(notification.timestamp, clock.getTime())
    )
      return;
    // A displayed copy of a notification is reported as another delivery.
    if (notification.id === lastAlertId) return;
    lastAlertId = notification.id;
    const { sound, isAthan } = notification.playback;
    if (!isAthan && activePlayback.getValue()?.notification?.playback?.isAthan)
      return;
    // A failure is not reported: the notification has vibrated, and there may be no interface.
    lastAlertEnd = playExclusively({ notification }, signal =>
      playAlertSound(sound, isAthan, signal),
    ).catch(() => undefined);
    for (let awaitedEnd; awaitedEnd !== lastAlertEnd;) {
      awaitedEnd = lastAlertEnd;
      await awaitedEnd;
    }
  }

  return {
    activePlayback,
    playAlert,
    stopPlayback,
    playPreview: (previewId, sound) =>
      playExclusively({ previewId }, signal =>
        audio.playSound(sound, { signal, playsInSilentMode: true }),
      ),
  };
}
