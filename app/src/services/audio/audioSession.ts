import { setAudioModeAsync } from 'expo-audio';

export function configureAudioSession({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  // setAudioModeAsync resets every omitted option, so each call passes all of them.
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });
}
