import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AudioClip } from '../../domain/audioClips';
import type { PlaybackSpeed } from '../../domain/models';
import { playClip, stopPlayback } from '../../domain/playback';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { createStyleHook } from '../../hooks/useTheme';
import { Chip } from '../ui/Chip';
import { GradientCircle } from '../ui/GradientCircle';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';
import { SpeedControl } from './SpeedControl';

export function PlayerControls({ clip }: { clip: AudioClip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const isShortScreen = useIsShortScreen();
  const status = usePlaybackStatus(clip.id);
  const [speed, setSpeed] = useState(useSettings().defaultSpeed);
  const [isLooping, setIsLooping] = useState(false);
  const isIdle = status === 'idle';

  function togglePlayback() {
    if (isIdle) void playClip(runtime, clip, { speed, isLooping });
    else stopPlayback(runtime);
  }

  function changeSpeed(nextSpeed: PlaybackSpeed) {
    setSpeed(nextSpeed);
    void playClip(runtime, clip, { speed: nextSpeed, isLooping });
  }

  function toggleLoop() {
    setIsLooping(!isLooping);
    if (!isIdle) runtime.playbackStore.setState({ isLooping: !isLooping });
    else if (!isLooping) void playClip(runtime, clip, { speed, isLooping: true });
  }

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <SpeedControl value={speed} onChange={changeSpeed} />
      </View>
      <Touchable aria-label={t(isIdle ? 'player.replay' : 'player.stop')} onPress={togglePlayback}>
        <GradientCircle size={64}>
          {status === 'loading' ? (
            <Spinner color="textOnFill" />
          ) : (
            <Icon name={isIdle ? 'play' : 'stop'} size={28} color="textOnFill" />
          )}
        </GradientCircle>
      </Touchable>
      <View style={[styles.side, styles.endSide]}>
        <Chip
          role="switch"
          icon={isShortScreen ? undefined : 'repeat'}
          label={t('player.loop')}
          isSelected={isLooping}
          onPress={toggleLoop}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingBottom: 16,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  side: { flexGrow: 1, minWidth: 96, alignItems: 'flex-start' },
  endSide: { alignItems: 'flex-end' },
}));
