import type { Conversation, Line } from '../domain/models';
import { CONVERSATION_COLUMNS, FROM_READY_LINES } from './conversations';
import type { Database } from './Database';
import { selectLinesByRowId } from './lines';
import { createSearchArguments } from './statements';

export interface HistoryEntry {
  conversation: Conversation;
  lineCount: number;
  /** The first line that matches the query, otherwise the first ready line. */
  previewLine: Line | undefined;
}

type HistoryRow = Conversation & { lineCount: number; previewRowId: number };

/** Conversations with a ready line, newest first. Exact matches precede matches of another Darija spelling. */
export async function selectHistory(
  database: Database,
  { query, limit }: { query: string; limit: number },
): Promise<HistoryEntry[]> {
  const { text, key } = createSearchArguments(query);
  const rows = await database.getAllAsync<HistoryRow>(
    `WITH matches AS (
       SELECT conversationId, min(iif(instr(searchText, ?), rowid, NULL)) AS exactRowId, min(rowid) AS anyRowId
       FROM lines NOT INDEXED
       WHERE ? != '' AND (instr(searchText, ?) OR instr(searchKey, ?))
       GROUP BY conversationId
     ), page AS (
       SELECT conversations.*, coalesce(exactRowId, anyRowId) AS matchRowId,
         instr(searchText, ?) OR exactRowId IS NOT NULL AS isExact
       FROM conversations LEFT JOIN matches ON matches.conversationId = conversations.id
       WHERE (isExact OR anyRowId IS NOT NULL) AND EXISTS (SELECT 1 ${FROM_READY_LINES})
       ORDER BY isExact DESC, startedAt DESC LIMIT ?
     )
     SELECT ${CONVERSATION_COLUMNS}, (SELECT count(*) ${FROM_READY_LINES}) AS lineCount,
       coalesce(matchRowId, (SELECT min(rowid) ${FROM_READY_LINES})) AS previewRowId
     FROM page AS conversations ORDER BY isExact DESC, startedAt DESC`,
    [text, text, text, key, text, limit],
  );

  const previewLines = await selectLinesByRowId(
    database,
    rows.map((row) => row.previewRowId),
  );
  const linesByConversationId = new Map(previewLines.map((line) => [line.conversationId, line]));
  return rows.map((row) => ({
    conversation: row,
    lineCount: row.lineCount,
    previewLine: linesByConversationId.get(row.id),
  }));
}
