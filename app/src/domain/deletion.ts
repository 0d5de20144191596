import { selectLineAudioPaths, selectUnreferencedPaths } from '../database/audioPaths';
import { deleteAllConversationRows, deleteConversationRow } from '../database/conversations';
import { deletePhraseRow } from '../database/phrases';
import type { Phrase } from './models';
import type { Runtime } from './runtime';

/** Deletes each file in `paths` that no line, phrase or pending share references. */
export async function deleteUnreferencedAudio(runtime: Runtime, paths: string[]): Promise<void> {
  for (const path of await selectUnreferencedPaths(runtime.database, paths)) {
    if (runtime.pendingShareStore.getState().audioPaths.includes(path)) continue;
    await runtime.services.audioFiles.deleteFile(path);
  }
}

export async function deleteConversation(runtime: Runtime, conversationId: string): Promise<void> {
  const paths = await selectLineAudioPaths(runtime.database, conversationId);
  await deleteConversationRow(runtime.database, conversationId);
  await deleteUnreferencedAudio(runtime, paths);
}

export async function clearHistory(runtime: Runtime): Promise<void> {
  const paths = await selectLineAudioPaths(runtime.database, null);
  await deleteAllConversationRows(runtime.database);
  await deleteUnreferencedAudio(runtime, paths);
}

export async function deletePhrase(runtime: Runtime, phrase: Phrase): Promise<void> {
  await deletePhraseRow(runtime.database, phrase.id);
  await deleteUnreferencedAudio(runtime, [phrase.audioPath]);
}
