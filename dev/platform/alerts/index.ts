import type { AlertCapabilities } from '../../../src/platform/alerts';
import type { DevDevice } from '../device';
import { createAudioStandIn, type AudioControls } from './audio';
import {
  createNotificationStandIns,
  type NotificationControls,
} from './notifications';
import { createSoundFileStandIn, type SoundFileControls } from './soundFiles';

export type AlertControls = NotificationControls &
  AudioControls &
  SoundFileControls;

export function createAlertStandIns(device: DevDevice): {
  capabilities: AlertCapabilities;
  controls: AlertControls;
} {
  const { soundFiles, controls: fileControls } = createSoundFileStandIn(device);
  const { audio, controls: audioControls } = createAudioStandIn(
    device,
    fileControls,
  );
  const { capabilities, controls } = createNotificationStandIns(
    device,
    audioControls.isRingerSilent,
  );
  return {
    capabilities: { ...capabilities, audio, soundFiles },
    controls: { ...controls, ...audioControls, ...fileControls },
  };
}
