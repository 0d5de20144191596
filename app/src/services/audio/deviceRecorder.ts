import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { waitForDelay } from '../../domain/abortSignals';
import type { Recorder } from '../Services';
import { configureAudioSession } from './audioSession';

/** Mono AAC at the recognizers' sample rate: a quarter of the upload size of `HIGH_QUALITY`. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

const POLL_INTERVAL_MS = 80;
const SILENCE_DECIBELS = -50;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createDeviceRecorder(audioRecorder: AudioRecorder): Recorder {
  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

    async recordAudio({ maxSeconds, stopSignal, onProgress }) {
      await configureAudioSession({ allowsRecording: true });
      if (stopSignal.aborted) return null;
      // Without options, iOS records over the previous file. Once prepared, the recorder is always started
      // and stopped, because Android refuses to prepare it twice.
      await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);

      let durationSeconds: number;
      try {
        audioRecorder.record();
        durationSeconds = await pollRecorder(audioRecorder, { maxSeconds, stopSignal, onProgress });
      } finally {
        await audioRecorder.stop();
      }
      return audioRecorder.uri ? { uri: audioRecorder.uri, durationSeconds } : null;
    },
  };
}

/** Returns the duration in seconds, which the recorder resets to 0 when it stops. */
async function pollRecorder(
  audioRecorder: AudioRecorder,
  { maxSeconds, stopSignal, onProgress }: Parameters<Recorder['recordAudio']>[0],
): Promise<number> {
  for (;;) {
    await waitForDelay(POLL_INTERVAL_MS, stopSignal);
    const { isRecording, durationMillis, metering } = audioRecorder.getStatus();
    const elapsedSeconds = durationMillis / 1000;
    // A phone call pauses the recorder without an event.
    if (stopSignal.aborted || !isRecording || elapsedSeconds >= maxSeconds) return elapsedSeconds;
    onProgress({ level: convertDecibelsToLevel(metering), elapsedSeconds });
  }
}
