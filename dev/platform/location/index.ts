import type { Position } from '../../../libs/core/location';
import type {
  Geolocation,
  LocationCapabilities,
  LocationPermission,
} from '../../../src/platform/location';
import type { DevDevice, DevSetting } from '../device';

export const SAMPLE_POSITIONS = {
  Istanbul: { lat: 41.0082, lng: 28.9784, timezone: 'Europe/Istanbul' },
  Ankara: { lat: 39.9334, lng: 32.8597, timezone: 'Europe/Istanbul' },
  London: { lat: 51.5074, lng: -0.1278, timezone: 'Europe/London' },
  Makkah: { lat: 21.4225, lng: 39.8262, timezone: 'Asia/Riyadh' },
  'Indian Ocean': { lat: -30, lng: 80, timezone: 'Etc/GMT-5' },
};

export type SamplePositionName = keyof typeof SAMPLE_POSITIONS;

export interface LocationControls {
  locationPermission: DevSetting<LocationPermission | 'undetermined'>;
  /** What the user answers when the system asks. */
  locationPromptAnswer: DevSetting<'allow' | 'deny'>;
  /** With `noSignal`, a request fails when its timeout ends. */
  locationService: DevSetting<'on' | 'off' | 'noSignal'>;
  position: DevSetting<Position>;
  /** Sets the position and the time zone, without resuming the app. */
  moveDevice: (name: SamplePositionName) => void;
}

export function createLocationStandIns(device: DevDevice): {
  capabilities: LocationCapabilities;
  controls: LocationControls;
} {
  const controls: LocationControls = {
    locationPermission: device.createSetting<
      LocationPermission | 'undetermined'
    >('locationPermission', 'undetermined'),
    locationPromptAnswer: device.createSetting<'allow' | 'deny'>(
      'locationPromptAnswer',
      'allow',
    ),
    locationService: device.createSetting<'on' | 'off' | 'noSignal'>(
      'locationService',
      'on',
    ),
    position: device.createSetting<Position>(
      'position',
      SAMPLE_POSITIONS.Istanbul,
    ),
    moveDevice: name => {
      controls.position.set(SAMPLE_POSITIONS[name]);
      device.timezone.set(SAMPLE_POSITIONS[name].timezone);
    },
  };

  /** iOS reports location services that are switched off as a refusal. */
  function getPermission(): LocationPermission | 'undetermined' {
    const isOffOnIos =
      device.os === 'ios' && controls.locationService.get() === 'off';
    return isOffOnIos ? 'blocked' : controls.locationPermission.get();
  }

  function checkPermission(): LocationPermission {
    const permission = getPermission();
    if (permission === 'granted') return permission;
    return device.os === 'ios' && permission === 'blocked'
      ? 'blocked'
      : 'denied';
  }

  /** iOS asks once and Android twice. */
  function answerPrompt(): LocationPermission {
    const permission = getPermission();
    if (permission === 'granted' || permission === 'blocked') return permission;
    const refusal =
      device.os === 'android' && permission === 'undetermined'
        ? 'denied'
        : 'blocked';
    const answer =
      controls.locationPromptAnswer.get() === 'allow' ? 'granted' : refusal;
    controls.locationPermission.set(answer);
    return answer;
  }

  const geolocation: Geolocation = {
    checkPermission: () => Promise.resolve(checkPermission()),
    requestPermission: () => Promise.resolve(answerPrompt()),
    getPosition: async ({ timeoutMs }) => {
      if (getPermission() !== 'granted') return 'denied';
      const serviceState = controls.locationService.get();
      if (serviceState === 'on') return controls.position.get();
      if (serviceState === 'off') return 'disabled';
      await new Promise(resolve => setTimeout(resolve, timeoutMs));
      return 'timeout';
    },
  };
  return { capabilities: { geolocation }, controls };
}
