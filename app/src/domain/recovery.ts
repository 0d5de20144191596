import { clearRecordingPaths } from '../database/audioPaths';
import { deleteEmptyConversationRows, selectIdsWithPendingTitle } from '../database/conversations';
import { failInterruptedLines } from '../database/lines';
import { deleteUnreferencedAudio } from './deletion';
import type { Runtime } from './runtime';
import { resolveTitle } from './titles';

/** Repairs what a terminated process left behind. Must finish before a conversation starts. */
export async function recoverStoredData(runtime: Runtime): Promise<void> {
  const { database, services } = runtime;
  await failInterruptedLines(database);
  await deleteEmptyConversationRows(database);
  await clearRecordingPaths(database, null);
  await deleteUnreferencedAudio(runtime, await services.audioFiles.listPaths());

  for (const conversationId of await selectIdsWithPendingTitle(database)) {
    resolveTitle(runtime, conversationId).catch(console.warn);
  }
}
