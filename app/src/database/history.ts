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

interface HistorySearch {
  column: 'searchText' | 'searchKey';
  lineTerm: string | null;
  titleTerm: string | null;
  excludedIds: string[];
  limit: number;
}

/** Reads `conversationsByStart` until the page is full. SQLite runs the `IN` subquery at most once. */
function selectMatchingRows(database: Database, search: HistorySearch): Promise<HistoryRow[]> {
  const { column, lineTerm, titleTerm, excludedIds, limit } = search;
  return database.getAllAsync(
    `SELECT ${CONVERSATION_COLUMNS}, (SELECT count(*) ${FROM_READY_LINES}) AS lineCount,
       coalesce(
         (SELECT min(rowid) FROM lines WHERE conversationId = conversations.id AND instr(${column}, nullif(?, ''))),
         (SELECT min(rowid) ${FROM_READY_LINES})
       ) AS previewRowId
     FROM conversations
     WHERE (instr(searchText, ?) OR id IN (SELECT conversationId FROM lines WHERE instr(${column}, ?)))
       AND id NOT IN (SELECT value FROM json_each(?))
       AND EXISTS (SELECT 1 ${FROM_READY_LINES})
     ORDER BY startedAt DESC LIMIT ?`,
    [lineTerm, titleTerm, lineTerm, JSON.stringify(excludedIds), limit],
  );
}

/** Conversations with a ready line, newest first. Exact matches precede matches of another Darija spelling. */
export async function selectHistory(
  database: Database,
  { query, limit }: { query: string; limit: number },
): Promise<HistoryEntry[]> {
  const { text, key } = createSearchArguments(query);
  const exactRows = await selectMatchingRows(database, {
    column: 'searchText',
    lineTerm: text,
    titleTerm: text,
    excludedIds: [],
    limit,
  });
  const spellingRows = await selectMatchingRows(database, {
    column: 'searchKey',
    lineTerm: key,
    titleTerm: null,
    excludedIds: exactRows.map((row) => row.id),
    limit: limit - exactRows.length,
  });
  const rows = [...exactRows, ...spellingRows];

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
