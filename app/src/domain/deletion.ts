import { selectLineAudioPaths, selectUnreferencedPaths } from '../database/audioPaths';
import { deleteAllConversationRows, deleteConversationRow } from '../database/conversations';
import { deletePhraseRow } from '../database/phrases';
import type { Phrase } from './models';
import type { Runtime } from './runtime';

/** Deletes each file in `paths` that no line, phrase or pending share references. */
export async function deleteUnreferencedAudio(runtime: Runtime, paths: string[]): Promise<void> {
  for (const path of await selectUnreferencedPaths(runtime.database, paths)) {
    if (runtime.pendingShareStore.getState().audioPaths.includes(path)) continue;
    try {
      await runtime.services.audioFiles.deleteFile(path);
    } catch (error) {
      // Its rows are already deleted, so the user's action has succeeded. The next launch retries the file.
      console.warn(error);
    }
  }
}

/** Cancels the background translation of one conversation, or of all when `conversationId` is null. */
function cancelBackgroundVoiceNotes(runtime: Runtime, conversationId: string | null): void {
  for (const { conversation, store } of runtime.backgroundVoiceNotes) {
    if (conversationId !== null && conversation.id !== conversationId) continue;
    store.getState().activeTask?.abortController.abort();
  }
}

export async function deleteConversation(runtime: Runtime, conversationId: string): Promise<void> {
  cancelBackgroundVoiceNotes(runtime, conversationId);
  const paths = await selectLineAudioPaths(runtime.database, conversationId);
  await deleteConversationRow(runtime.database, conversationId);
  await deleteUnreferencedAudio(runtime, paths);
}

export async function clearHistory(runtime: Runtime): Promise<void> {
  cancelBackgroundVoiceNotes(runtime, null);
  const paths = await selectLineAudioPaths(runtime.database, null);
  await deleteAllConversationRows(runtime.database);
  await deleteUnreferencedAudio(runtime, paths);
}

export async function deletePhrase(runtime: Runtime, phrase: Phrase): Promise<void> {
  await deletePhraseRow(runtime.database, phrase.id);
  await deleteUnreferencedAudio(runtime, [phrase.audioPath]);
}
