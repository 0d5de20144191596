import { useTranslation } from 'react-i18next';

import type { AudioClip } from '../../domain/audioClips';
import { playClip, stopPlayback } from '../../domain/playback';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';

interface PlayButtonProps extends Omit<IconButtonProps, 'onPress'> {
  /** The button is disabled without a clip. */
  clip: AudioClip | undefined;
}

export function PlayButton({ clip, ...props }: PlayButtonProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = usePlaybackStatus(clip?.id);

  if (!clip) return <IconButton {...props} disabled />;
  if (status === 'idle') return <IconButton {...props} onPress={() => void playClip(runtime, clip)} />;
  return (
    <IconButton
      variant={props.variant}
      icon={status === 'loading' ? <Spinner /> : 'stop'}
      label={t('player.stop')}
      onPress={() => stopPlayback(runtime)}
    />
  );
}
