import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TagPicker } from '../../components/phrases/TagPicker';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CharacterCounter } from '../../components/ui/CharacterCounter';
import { showSuccessNotice } from '../../components/ui/notices';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { getPhraseTexts, getVarietyText } from '../../domain/lineText';
import { type PhraseDraft, savePhrase, translatePhrase } from '../../domain/phrases';
import { parseTypedText } from '../../domain/typedText';
import { useRuntime, useSettings } from '../../hooks/useRuntime';

export function AddPhraseSheet({ initialTags, onClose }: { initialTags: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { userLang, darijaScript } = useSettings();
  const [input, setInput] = useState('');
  const [tags, setTags] = useState(initialTags);
  const typedText = parseTypedText(input);

  const translation = useMutation({
    mutationFn: () => translatePhrase(runtime, typedText.text),
    onSuccess: () => Keyboard.dismiss(),
  });
  const insertion = useMutation({
    mutationFn: ({ phrase, audioUrl }: PhraseDraft) => savePhrase(runtime, { ...phrase, tags }, audioUrl),
    onSuccess() {
      showSuccessNotice(t('player.bookmarked'));
      onClose();
    },
  });
  // Editing the text invalidates its translation.
  const draft = translation.data?.phrase.sourceText === typedText.text ? translation.data : null;

  return (
    <Sheet title={t('phrases.add')} hasUnsavedInput={typedText.text !== ''} onClose={onClose}>
      <TextField
        label={t('conversation.typeIn', { language: t(`languages.${userLang}`) })}
        value={input}
        onChangeText={setInput}
        multiline
        isInSheet
      />
      <CharacterCounter typedText={typedText} />
      {draft ? (
        <>
          <AppText size={20} weight="semibold" followsScript>
            {getVarietyText(getPhraseTexts(draft.phrase), darijaScript)}
          </AppText>
          <TagPicker selectedTags={tags} onChange={setTags} />
          <Button
            label={t('common.save')}
            isLoading={insertion.isPending}
            onPress={() => insertion.mutate(draft)}
          />
        </>
      ) : (
        <Button
          label={t('common.translate')}
          disabled={!typedText.isValid}
          isLoading={translation.isPending}
          onPress={() => translation.mutate()}
        />
      )}
    </Sheet>
  );
}
