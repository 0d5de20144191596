import { MAX_TITLE_LINE_COUNT } from '@wakha/contract';

import { selectConversation, updateGeneratedTitle } from '../database/conversations';
import { selectLines } from '../database/lines';
import { getLineTexts } from './lineText';
import type { Runtime } from './runtime';

/** The start of a line is enough to name the topic, and keeps the request small. */
const EXCERPT_LENGTH = 200;

/** Generates the title unless the conversation has one. After a failure the interface shows a dated fallback. */
export async function resolveTitle({ database, backend }: Runtime, conversationId: string): Promise<void> {
  const conversation = await selectConversation(database, conversationId);
  if (!conversation || conversation.titleState === 'done') return;

  const lines = (await selectLines(database, conversationId))
    .filter((line) => line.status === 'ready')
    .slice(0, MAX_TITLE_LINE_COUNT)
    .map((line) => getLineTexts(line).userText.slice(0, EXCERPT_LENGTH));
  const response = await backend.generateTitle({ lines, lang: conversation.userLang }).catch(() => null);
  await updateGeneratedTitle(database, conversationId, response?.title ?? null);
}
