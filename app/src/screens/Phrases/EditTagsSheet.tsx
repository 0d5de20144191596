import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TagPicker } from '../../components/phrases/TagPicker';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { updatePhraseTags } from '../../database/phrases';
import type { Phrase } from '../../domain/models';
import { addTypedTag, MAX_TAG_LENGTH } from '../../domain/tags';
import { useLabels } from '../../hooks/useLabels';
import { useRuntime } from '../../hooks/useRuntime';

export function EditTagsSheet({ phrase, onClose }: { phrase: Phrase; onClose: () => void }) {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const { getTagLabel } = useLabels();
  const [tags, setTags] = useState(phrase.tags);
  const [draft, setDraft] = useState('');
  const tagsWithDraft = addTypedTag(tags, draft, getTagLabel);
  const update = useMutation({
    mutationFn: () => updatePhraseTags(database, phrase.id, tagsWithDraft),
    onSuccess: onClose,
  });

  function addDraft() {
    setTags(tagsWithDraft);
    setDraft('');
  }

  return (
    <Sheet title={t('phrases.editTags')} hasUnsavedInput={tagsWithDraft !== phrase.tags} onClose={onClose}>
      <TagPicker selectedTags={tags} onChange={setTags} />
      <View style={styles.row}>
        <TextField
          label={t('phrases.newTag')}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={addDraft}
          maxLength={MAX_TAG_LENGTH}
          isInSheet
          style={styles.field}
        />
        <IconButton
          icon="add"
          variant="tinted"
          label={t('phrases.addTag')}
          disabled={draft.trim() === ''}
          onPress={addDraft}
        />
      </View>
      <Button label={t('common.save')} isLoading={update.isPending} onPress={() => update.mutate()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1, minWidth: 0 },
});
