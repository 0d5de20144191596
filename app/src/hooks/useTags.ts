import { selectTags } from '../database/phrases';
import { SCENARIO_TAGS } from '../domain/tags';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The scenario tags, then every other tag in use, then `selectedTags` that no phrase has yet. */
export function useTags(selectedTags: string[]): string[] {
  const storedTags = useDatabaseQuery(['tags'], selectTags) ?? [];
  return [...new Set([...SCENARIO_TAGS, ...storedTags, ...selectedTags])];
}
