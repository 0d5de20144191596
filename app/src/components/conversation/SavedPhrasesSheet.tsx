import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectPhrases } from '../../database/phrases';
import { presentPhrase } from '../../domain/conversation/lineActions';
import type { Session } from '../../domain/conversation/session';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { NoPhrases } from '../phrases/NoPhrases';
import { PhraseRow } from '../phrases/PhraseRow';
import { TagFilter } from '../phrases/TagFilter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

export function SavedPhrasesSheet({ session, isOffline }: { session: Session; isOffline: boolean }) {
  const { t } = useTranslation();
  const { searchText, changeSearchText, query, limit, loadNextPage } = usePagedSearch();
  const [tag, setTag] = useState<string | null>(null);
  const filter = { query, tag, limit, targetLang: session.conversation.targetVariety };
  const phrases = useDatabaseQuery(['phrases', filter], (database) => selectPhrases(database, filter));

  return (
    <Sheet
      title={t('conversation.savedPhrases')}
      isFullHeight
      onClose={() => session.store.setState({ phraseSheet: 'closed' })}
    >
      {isOffline && <Banner icon="cloud-offline-outline" text={t('errors.offline')} />}
      <SearchField label={t('phrases.search')} value={searchText} onChangeText={changeSearchText} isInSheet />
      <TagFilter selectedTag={tag} onChange={setTag} />
      {phrases?.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} onPress={() => presentPhrase(session, phrase)} />
      ))}
      {phrases?.length === 0 && <NoPhrases query={query} tag={tag} />}
      {phrases?.length === limit && (
        <Button label={t('phrases.showMore')} variant="text" onPress={() => loadNextPage(limit)} />
      )}
    </Sheet>
  );
}
