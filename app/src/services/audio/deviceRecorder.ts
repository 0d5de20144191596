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
import { RECORDING_FORMAT } from './recordingFormat';

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RECORDING_FORMAT,
  isMeteringEnabled: true,
};

type NativeRecorder = Pick<
  AudioRecorder,
  'uri' | 'isRecording' | 'prepareToRecordAsync' | 'record' | 'getStatus' | 'stop'
>;

const POLL_INTERVAL_MS = 80;
const SILENCE_DECIBELS = -50;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createDeviceRecorder(audioRecorder: NativeRecorder): Recorder {
  let hasPrompted = false;
  return {
    async getPermission() {
      const { status, granted, canAskAgain } = await getRecordingPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied, and only a new prompt renews it.
      return !granted && canAskAgain && !hasPrompted ? 'undetermined' : status;
    },

    async requestPermission() {
      hasPrompted = true;
      return (await requestRecordingPermissionsAsync()).status;
    },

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

/** Returns the longest reported duration in seconds, because the recorder reports 0 once it has stopped. */
async function pollRecorder(
  audioRecorder: NativeRecorder,
  { maxSeconds, stopSignal, onProgress }: Parameters<Recorder['recordAudio']>[0],
): Promise<number> {
  let elapsedSeconds = 0;
  for (;;) {
    await waitForDelay(POLL_INTERVAL_MS, stopSignal);
    const { durationMillis, metering } = audioRecorder.getStatus();
    elapsedSeconds = Math.max(elapsedSeconds, durationMillis / 1000);
    // A phone call pauses or stops the recorder. On iOS, `getStatus().isRecording` can stay true after that.
    const isInterrupted = !audioRecorder.isRecording;
    if (stopSignal.aborted || isInterrupted || elapsedSeconds >= maxSeconds) return elapsedSeconds;
    onProgress({ level: convertDecibelsToLevel(metering), elapsedSeconds });
  }
}
