import type { RecordingProgress } from '../../../src/services/Services';
import { setAudioModeAsync } from '../../support/expoAudioMock';
import { createTestDevice, type TestDevice } from '../../support/testDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function startRecording() {
  const stopController = new AbortController();
  const onProgress = jest.fn<undefined, [RecordingProgress]>();
  const options = { maxSeconds: 60, stopSignal: stopController.signal, onProgress };
  return { recording: device.services.recorder.recordAudio(options), stopController, onProgress };
}

async function recordForDuration(durationMs: number) {
  const { recording, stopController, onProgress } = startRecording();
  setTimeout(() => stopController.abort(), durationMs);
  const [result] = await Promise.all([recording, jest.advanceTimersByTimeAsync(durationMs)]);
  return { result, onProgress };
}

test('allows recording without resetting playsInSilentMode', async () => {
  await recordForDuration(1000);

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: true, playsInSilentMode: true }]);
});

test('prepares every recording as metered mono audio at 16 kHz and 32 kbit/s', async () => {
  const prepareRecorder = jest.spyOn(device.audioRecorder, 'prepareToRecordAsync');
  const expectedOptions = {
    sampleRate: 16_000,
    numberOfChannels: 1,
    bitRate: 32_000,
    isMeteringEnabled: true,
  };

  await recordForDuration(1000);
  await recordForDuration(1000);

  expect(prepareRecorder.mock.calls).toMatchObject([[expectedOptions], [expectedOptions]]);
});

test('returns the duration at the moment of the stop signal', async () => {
  const { result } = await recordForDuration(1230);

  expect(result?.durationSeconds).toBeCloseTo(1.23);
});

test('returns null when it is stopped before the recorder is prepared', async () => {
  const { recording, stopController } = startRecording();

  stopController.abort();

  await expect(recording).resolves.toBeNull();
});

test('records again after the native recorder has failed to start', async () => {
  jest.spyOn(device.audioRecorder, 'record').mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await expect(recordForDuration(1000)).rejects.toThrow('start failed');

  const { result } = await recordForDuration(1000);

  expect(result?.durationSeconds).toBeCloseTo(1);
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('reports %i dB as level %d', async (metering, expectedLevel) => {
  const recorderStatus = { ...device.audioRecorder.getStatus(), durationMillis: 80, metering };
  jest.spyOn(device.audioRecorder, 'getStatus').mockReturnValue(recorderStatus);

  const { onProgress } = await recordForDuration(100);

  expect(onProgress).toHaveBeenCalledWith({ level: expectedLevel, elapsedSeconds: 0.08 });
});
