import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectPhraseByText, updatePhraseTags } from '../../database/phrases';
import type { Line } from '../../domain/models';
import { bookmarkLine, getLinePhraseText } from '../../domain/phrases';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { TagPicker } from '../phrases/TagPicker';
import { ListRow } from '../ui/ListRow';
import { showErrorNotice } from '../ui/notices';

export function BookmarkAction({ line }: { line: Line }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const phrase = useDatabaseQuery(['linePhrase', line.id], (database) =>
    selectPhraseByText(database, getLinePhraseText(line)),
  );
  const bookmark = useMutation({ mutationFn: () => bookmarkLine(runtime, line) });

  if (!phrase) {
    return (
      <ListRow
        icon="bookmark-outline"
        label={t('player.bookmark')}
        onPress={() => bookmark.mutate()}
        isLoading={bookmark.isPending}
      />
    );
  }
  return (
    <View style={styles.bookmarked}>
      <ListRow icon="bookmark" label={t('player.bookmarked')} />
      <TagPicker
        selectedTags={phrase.tags}
        onChange={(tags) => void updatePhraseTags(runtime.database, phrase.id, tags).catch(showErrorNotice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bookmarked: { paddingBottom: 8 },
});
