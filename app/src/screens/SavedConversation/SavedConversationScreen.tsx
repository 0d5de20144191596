import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LineThread } from '../../components/conversation/LineThread';
import { StackScreen } from '../../components/layout/StackScreen';
import { OriginalAudioCard } from '../../components/player/OriginalAudioCard';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { selectConversation } from '../../database/conversations';
import { selectLines } from '../../database/lines';
import { deleteConversation } from '../../domain/deletion';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { RouteProps } from '../../navigation/routes';
import { ConversationSummary } from './ConversationSummary';

export function SavedConversationScreen({ route, navigation }: RouteProps<'SavedConversation'>) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);
  const conversation = useDatabaseQuery(['conversation', conversationId], (database) =>
    selectConversation(database, conversationId),
  );
  const lines = useDatabaseQuery(['lines', conversationId], (database) =>
    selectLines(database, conversationId),
  );

  async function deleteAndGoBack() {
    await deleteConversation(runtime, conversationId);
    navigation.goBack();
  }

  if (!conversation || !lines) return null;
  const audioPath = conversation.mode === 'voicenote' ? lines[0]?.sourceAudioPath : null;
  return (
    <StackScreen
      title={t(`modes.${conversation.mode}`)}
      headerAction={
        <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => setIsDeleting(true)} />
      }
      headerContent={<ConversationSummary conversation={conversation} />}
      footer={
        audioPath && (
          <Button
            label={t('history.openVoiceNote')}
            variant="outlined"
            onPress={() => navigation.navigate('VoiceNote', { audioPath })}
          />
        )
      }
    >
      <LineThread
        lines={lines}
        mode={conversation.mode}
        followsNewLines={false}
        header={audioPath ? <OriginalAudioCard audioPath={audioPath} /> : undefined}
      />
      {isDeleting && (
        <ConfirmSheet
          title={t('history.deleteTitle')}
          description={t('history.deleteDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndGoBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </StackScreen>
  );
}
