import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LiveThread } from '../../components/conversation/LiveThread';
import { SavedPhrasesButton } from '../../components/conversation/SavedPhrasesButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { useSession } from '../../hooks/useSession';
import { FirstUseInstructions } from './FirstUseInstructions';
import { LanguageQuestionSheet } from './LanguageQuestionSheet';
import { SharedMicrophone } from './SharedMicrophone';
import { SpeakerCards } from './SpeakerCards';

export function SideBySideScreen() {
  const { t } = useTranslation();
  const session = useSession('side');
  const answerLanguageQuestion = useStore(session.store, (state) => state.answerLanguageQuestion);

  return (
    <StackScreen
      title={t('modes.side')}
      headerAction={<SavedPhrasesButton session={session} />}
      headerContent={<SpeakerCards session={session} />}
      footer={<SharedMicrophone session={session} />}
    >
      <LiveThread
        session={session}
        emptyState={<FirstUseInstructions variety={session.conversation.targetVariety} />}
      />
      {answerLanguageQuestion && (
        <LanguageQuestionSheet session={session} onAnswer={answerLanguageQuestion} />
      )}
    </StackScreen>
  );
}
