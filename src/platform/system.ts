import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';
import type {
  ContentReader,
  KeyValueStorage,
  Unsubscribe,
} from '../../libs/core/device';
import type { Clock } from '../../libs/core/time';

export interface AppLifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  getTimezone: () => string;
  uses24HourClock: () => boolean;
}

export type HapticEffect = 'tick' | 'completion' | 'undo';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock: (tag: string) => Unsubscribe;
}

export interface SystemUi {
  shareText: (text: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  moveAccessibilityFocus: (view: HostInstance) => void;
  /** Replaces the default action of Android's back button, outside the navigator. */
  interceptBackPress: (listener: () => void) => Unsubscribe;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  /** Called after `onChange`, and on dismissal. The picker is open while it is mounted. */
  onClose: () => void;
}

export interface SystemCapabilities {
  os: 'android' | 'ios';
  /** The base URL of the Wird server, without a trailing slash. */
  serverUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  content: ContentReader;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  haptics: Haptics;
  wakeLock: ScreenWakeLock;
  systemUi: SystemUi;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
