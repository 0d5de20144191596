import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';

import { PlaybackInterruptedError } from '../../domain/playback';
import type { Player } from '../Services';
import { configureAudioSession } from './audioSession';

const PROGRESS_INTERVAL_MS = 250;
/** iOS can report the pause at the end of a file before `didJustFinish`. */
const END_TOLERANCE_SECONDS = 0.25;

export const devicePlayer: Player = {
  async playFile(uri, options) {
    // expo-audio pauses only the players that exist when the app enters the background.
    if (AppState.currentState === 'background') {
      throw new PlaybackInterruptedError(`Cannot play ${uri} in the background`);
    }
    await configureAudioSession({ allowsRecording: false });
    if (options.signal.aborted) return;

    // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, even under a new recording.
    const player = createAudioPlayer(
      { uri },
      { keepAudioSessionActive: true, updateInterval: PROGRESS_INTERVAL_MS },
    );
    try {
      await playToEnd(player, options);
    } finally {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    }
  },
};

function playToEnd(
  player: AudioPlayer,
  { speed, signal, onProgress }: Parameters<Player['playFile']>[1],
): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasStarted = false;
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', (status) => {
      const { currentTime, duration, timeControlStatus } = status;
      hasStarted ||= timeControlStatus === 'playing';
      // A call or unplugged headphones pause the player, which may then never finish.
      const isPaused = hasStarted && timeControlStatus === 'paused';
      const isAtEnd = duration - currentTime < END_TOLERANCE_SECONDS;

      if (status.error) reject(new Error(status.error));
      else if (status.didJustFinish || (isPaused && isAtEnd)) resolve();
      else if (isPaused) reject(new PlaybackInterruptedError(`Paused at ${currentTime} s of ${duration} s`));
      else onProgress({ positionSeconds: currentTime, durationSeconds: duration });
    });
    player.shouldCorrectPitch = true;
    player.setPlaybackRate(speed, 'high');
    player.play();
  });
}
