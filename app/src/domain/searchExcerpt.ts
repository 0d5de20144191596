import { normalizeSearchText } from './searchText';

const LEADING_WORD_COUNT = 3;

/** Drops the start of `text`, so that a match of `query` far into it is visible on a single row. */
export function createSearchExcerpt(text: string, query: string): string {
  const [firstQueryWord = ''] = normalizeSearchText(query).split(' ');
  const words = text.split(/\s+/);
  const startIndex =
    words.findIndex((word) => normalizeSearchText(word).includes(firstQueryWord)) - LEADING_WORD_COUNT;
  return startIndex > 0 ? `…${words.slice(startIndex).join(' ')}` : text;
}
