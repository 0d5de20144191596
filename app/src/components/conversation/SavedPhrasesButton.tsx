import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isAnyoneRecording } from '../../domain/conversation/recording';
import type { Session } from '../../domain/conversation/session';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { SavedPhrasesSheet } from './SavedPhrasesSheet';

/** Also hosts the sheet, which a line that fails offline opens without a press. */
export function SavedPhrasesButton({
  session,
  variant,
}: { session: Session } & Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const phraseSheet = useStore(session.store, (state) => state.phraseSheet);
  const isRecording = useStore(session.store, isAnyoneRecording);
  return (
    <>
      <IconButton
        icon="bookmarks-outline"
        label={t('conversation.savedPhrases')}
        variant={variant}
        disabled={isRecording}
        onPress={() => session.store.setState({ phraseSheet: 'open' })}
      />
      {phraseSheet !== 'closed' && (
        <SavedPhrasesSheet session={session} isOffline={phraseSheet === 'offline'} />
      )}
    </>
  );
}
