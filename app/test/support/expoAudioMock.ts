import type { AudioMode, AudioPlayerOptions, AudioStatus, RecorderState } from 'expo-audio';

import type { PermissionStatus } from '../../src/services/Services';
import type { MemoryDisk } from './memoryAudioFiles';

/** The length of every clip at normal speed. */
export const CLIP_DURATION_MS = 2000;

function createAudioState() {
  return {
    permission: 'granted' as PermissionStatus,
    promptAnswer: 'granted' as PermissionStatus,
    /** Android also prompts after a first denial, and after an "Only this time" grant has expired. */
    promptsWhenDenied: false,
    prepareDelayMs: 0,
    recordedByteCount: 4000,
    /** One for each playback, oldest first. */
    players: [] as MockAudioPlayer[],
  };
}

/** Tests write the device's behavior here, and read what it has played. */
export const audioState = createAudioState();

export function resetAudioState(): void {
  Object.assign(audioState, createAudioState());
}

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const setAudioModeAsync = jest.fn<Promise<void>, [Partial<AudioMode>]>(() => Promise.resolve());

function canAskAgain(): boolean {
  return audioState.permission !== 'denied' || audioState.promptsWhenDenied;
}

export function getRecordingPermissionsAsync() {
  const status = audioState.permission;
  return Promise.resolve({ status, granted: status === 'granted', canAskAgain: canAskAgain() });
}

export function requestRecordingPermissionsAsync() {
  if (audioState.permission !== 'granted' && canAskAgain()) audioState.permission = audioState.promptAnswer;
  return getRecordingPermissionsAsync();
}

class MockAudioPlayer {
  playbackRate = 1;
  shouldCorrectPitch = false;
  isPlaying = false;
  readonly createdAt = Date.now();
  remove = jest.fn();
  release = jest.fn();
  private listener?: (status: Partial<AudioStatus>) => void;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly uri: string,
    readonly options: AudioPlayerOptions,
  ) {}

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
  }

  removeAllListeners() {
    this.listener = undefined;
  }

  emitStatus(status: Partial<AudioStatus>) {
    this.listener?.(status);
  }

  setPlaybackRate(playbackRate: number) {
    this.playbackRate = playbackRate;
  }

  play() {
    this.isPlaying = true;
    this.timer = setTimeout(
      () => this.emitStatus({ didJustFinish: true }),
      CLIP_DURATION_MS / this.playbackRate,
    );
  }

  pause() {
    this.isPlaying = false;
    clearTimeout(this.timer);
  }
}

export function createAudioPlayer({ uri }: { uri: string }, options: AudioPlayerOptions): MockAudioPlayer {
  const player = new MockAudioPlayer(uri, options);
  audioState.players.push(player);
  return player;
}

/** Has the restrictions of both platforms' recorders. */
export class MockAudioRecorder {
  uri: string | null = null;
  isRecording = false;
  private isPrepared = false;
  private startedAt: number | null = null;
  private recordingCount = 0;

  constructor(private readonly disk: MemoryDisk) {}

  async prepareToRecordAsync() {
    if (this.isPrepared) throw new Error('The recorder is already prepared');
    await new Promise((resolve) => setTimeout(resolve, audioState.prepareDelayMs));
    this.isPrepared = true;
    this.recordingCount += 1;
    this.uri = `file:///recorder/${this.recordingCount}.m4a`;
  }

  record() {
    if (!this.isPrepared) return;
    this.isRecording = true;
    this.startedAt = Date.now();
  }

  getStatus(): RecorderState {
    const durationMillis = this.startedAt === null ? 0 : Date.now() - this.startedAt;
    return {
      isRecording: this.isRecording,
      durationMillis,
      metering: -20,
      canRecord: this.isPrepared,
      mediaServicesDidReset: false,
      url: this.uri,
    };
  }

  stop() {
    if (this.uri) this.disk.set(this.uri, new Uint8Array(audioState.recordedByteCount));
    this.isPrepared = false;
    this.isRecording = false;
    this.startedAt = null;
    return Promise.resolve();
  }
}
