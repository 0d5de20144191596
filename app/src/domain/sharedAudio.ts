import { MAX_AUDIO_BYTES } from '@wakha/contract';

import { deleteUnreferencedAudio } from './deletion';
import type { Runtime } from './runtime';

/** Backend error codes for which a retry of the same file cannot succeed. */
export const REJECTION_CODES = [
  'payload_too_large',
  'audio_too_long',
  'unsupported_audio',
  'empty_audio',
] as const;

export type VoiceNoteRejection = (typeof REJECTION_CODES)[number] | 'unreadable';
export type ImportResult = { audioPath: string } | { rejection: VoiceNoteRejection };

/** iOS selects its decoder by file extension. */
function getFileExtension(uri: string): string {
  return /\.\w{2,4}$/.exec(uri)?.[0].toLowerCase() ?? '';
}

/**
 * Copies a shared file, since the sending app can revoke it, and keeps it pending until it is translated.
 * The copy is named by its checksum, so a file that is delivered twice is one voice note.
 */
export async function importSharedAudio(runtime: Runtime, uri: string): Promise<ImportResult> {
  const { audioFiles } = runtime.services;
  try {
    if ((await audioFiles.getByteCount(uri)) > MAX_AUDIO_BYTES) return { rejection: 'payload_too_large' };
    const audioPath = `audio/${await audioFiles.getChecksum(uri)}${getFileExtension(uri)}`;
    if (!(await audioFiles.hasFile(audioPath))) await audioFiles.copyFile(uri, audioPath);
    runtime.pendingShareStore.setState(({ audioPaths }) => ({
      audioPaths: [...new Set([...audioPaths, audioPath])],
    }));
    return { audioPath };
  } catch (error) {
    console.warn(error);
    return { rejection: 'unreadable' };
  }
}

/** The file is deleted unless a line references it. */
export async function removePendingShare(runtime: Runtime, audioPath: string): Promise<void> {
  runtime.pendingShareStore.setState(({ audioPaths }) => ({
    audioPaths: audioPaths.filter((path) => path !== audioPath),
  }));
  await deleteUnreferencedAudio(runtime, [audioPath]);
}
