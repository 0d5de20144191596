import { useTranslation } from 'react-i18next';

import { LiveThread } from '../../components/conversation/LiveThread';
import { SavedPhrasesButton } from '../../components/conversation/SavedPhrasesButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useSession } from '../../hooks/useSession';
import { ChatComposer } from './ChatComposer';

export function ChatScreen() {
  const { t } = useTranslation();
  const session = useSession('chat');
  return (
    <StackScreen
      title={t('modes.chat')}
      headerAction={<SavedPhrasesButton session={session} />}
      footer={<ChatComposer session={session} />}
    >
      <LiveThread
        session={session}
        emptyState={<EmptyState pose="greeting" title={t('conversation.chatFirstUse')} />}
      />
    </StackScreen>
  );
}
