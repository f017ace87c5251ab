import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, type ReactElement } from 'react';
import { IconButton, useToast } from '../../../libs/components';
import type { Sound } from '../../../libs/core/alerts';
import { useFormatter, useServices } from '../../hooks';
import { useObservable } from './useObservable';

/** Plays and stops a sound. The sound ends when the button leaves the screen. */
export function PreviewButton({
  sound,
  name,
}: {
  sound: Sound;
  name: string;
}): ReactElement {
  const { t } = useFormatter();
  const { alerts } = useServices();
  const showToast = useToast();
  const previewId = useId();
  const isPlaying = useObservable(
    alerts.activePlayback,
    playback => playback?.previewId === previewId,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (alerts.activePlayback.getValue()?.previewId === previewId)
          alerts.stopPlayback();
      },
      [alerts, previewId],
    ),
  );

  const startPreview = (): void => {
    alerts.playPreview(previewId, sound).catch(() =>
      showToast({
        isError: true,
        message: t(
          sound.source === 'network'
            ? 'alerts.preview.networkError'
            : 'alerts.preview.error',
        ),
      }),
    );
  };

  return (
    <IconButton
      variant={isPlaying ? 'primary' : 'tinted'}
      icon={isPlaying ? 'stop' : 'play'}
      label={t(isPlaying ? 'alerts.preview.stop' : 'alerts.preview.play', {
        name,
      })}
      onPress={isPlaying ? alerts.stopPlayback : startPreview}
    />
  );
}
