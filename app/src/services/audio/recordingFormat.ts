/**
 * Mono AAC at the recognizers' sample rate: a quarter of the upload size of expo-audio's `HIGH_QUALITY`.
 * The benchmark loads this file in Node, so it imports no native module.
 */
export const RECORDING_FORMAT = { sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 };
