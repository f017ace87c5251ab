import { HOUR_MS } from '../../../libs/core/time';
import type { SystemSettingsPage } from '../../platform/alerts';
import type { Service, ServiceContext } from '../context';
import { createEventHandler } from './createEventHandler';
import { createPlayback, type Playback } from './createPlayback';
import { createScheduler, type Scheduler } from './createScheduler';
import { createVoiceLibrary, type VoiceLibrary } from './createVoiceLibrary';
import { observeAlertInputs } from './observeAlertInputs';

const BACKGROUND_REFILL_INTERVAL_MS = 12 * HOUR_MS;

export interface AlertService
  extends Service, Scheduler, Playback, VoiceLibrary {
  /** Asks for the notification and exact-alarm permissions. Never rejects. */
  requestPermissions: () => Promise<void>;
  /** Opens the page of the system's settings, unless a prompt can still grant the permission. */
  openPermissionSettings: (page: SystemSettingsPage) => Promise<void>;
  /** Stops audio, cancels every pending notification and deletes the downloaded voices. */
  eraseDeviceData: () => Promise<void>;
}

export function createAlertService(context: ServiceContext): AlertService {
  const { notifications, backgroundTasks } = context.platform;
  const scheduler = createScheduler(context);
  const playback = createPlayback(context.platform);
  const { eraseVoices, ...voiceLibrary } = createVoiceLibrary(context);
  const { refillNotifications } = scheduler;
  let hasOpenedInterface = false;

  notifications.setEventHandler(
    createEventHandler(context, playback, refillNotifications),
  );
  backgroundTasks.registerPeriodicTask(
    BACKGROUND_REFILL_INTERVAL_MS,
    refillNotifications,
  );

  async function openLaunchNotification(): Promise<void> {
    const notification = await notifications.getLaunchNotification();
    if (notification) context.links.openPath(notification.path);
  }

  async function requestPermissions(): Promise<void> {
    await notifications.requestPermission();
    const { areNotificationsAllowed, areExactAlarmsAllowed } =
      await notifications.getPermissions();
    // Android has no prompt for exact alarms, only a settings page.
    if (areNotificationsAllowed && !areExactAlarmsAllowed)
      await notifications.openSettings('exactAlarms');
  }

  async function openPermissionSettings(
    page: SystemSettingsPage,
  ): Promise<void> {
    if (!(await notifications.getPermissions()).areNotificationsAllowed) {
      await notifications.requestPermission();
      if ((await notifications.getPermissions()).areNotificationsAllowed)
        return refillNotifications();
    }
    return notifications.openSettings(page);
  }

  return {
    ...scheduler,
    ...playback,
    ...voiceLibrary,
    openPermissionSettings,
    handleStart: () => {
      observeAlertInputs(context, () => void refillNotifications());
      // In the foreground, the first refill follows the first frame.
      if (!context.platform.lifecycle.isForeground())
        void refillNotifications();
    },
    handleForeground: () => {
      if (!hasOpenedInterface) void openLaunchNotification();
      hasOpenedInterface = true;
      void refillNotifications();
    },
    // After a failed request the refill reads the permissions, and Today shows what is missing.
    requestPermissions: () =>
      requestPermissions().then(refillNotifications, refillNotifications),
    eraseDeviceData: async () => {
      playback.stopPlayback();
      // A run in progress could otherwise schedule again after the cancellation.
      await refillNotifications();
      await Promise.all([notifications.cancelAll(), eraseVoices()]);
    },
  };
}
