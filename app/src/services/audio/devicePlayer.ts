import { createAudioPlayer } from 'expo-audio';

import type { Player } from '../Services';
import { configureAudioSession } from './audioSession';

const PROGRESS_INTERVAL_MS = 250;

export const devicePlayer: Player = {
  async playFile(uri, { speed, signal, onProgress }) {
    await configureAudioSession({ allowsRecording: false });
    if (signal.aborted) return;

    // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, even under a new recording.
    const player = createAudioPlayer(
      { uri },
      { keepAudioSessionActive: true, updateInterval: PROGRESS_INTERVAL_MS },
    );
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.error) reject(new Error(status.error));
          else if (status.didJustFinish) resolve();
          else onProgress({ positionSeconds: status.currentTime, durationSeconds: status.duration });
        });
        player.shouldCorrectPitch = true;
        player.setPlaybackRate(speed, 'high');
        player.play();
      });
    } finally {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    }
  },
};
