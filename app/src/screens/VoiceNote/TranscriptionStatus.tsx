import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { OriginalAudioCard } from '../../components/player/OriginalAudioCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Spinner } from '../../components/ui/Spinner';
import type { Session } from '../../domain/conversation/session';
import { translateVoiceNote } from '../../domain/conversation/voiceNote';
import type { Line } from '../../domain/models';
import { useStackNavigation } from '../../navigation/routes';

interface TranscriptionStatusProps {
  session: Session;
  audioPath: string;
  /** Undefined while the daily limit holds the note back. */
  line: Line | undefined;
}

export function TranscriptionStatus({ session, audioPath, line }: TranscriptionStatusProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      <OriginalAudioCard audioPath={audioPath} />
      {!line && (
        <EmptyState pose="sleeping" title={t('voiceNote.limitReached')} description={t('voiceNote.kept')}>
          <Button label={t('settings.goUnlimited')} onPress={() => navigation.navigate('Paywall')} />
        </EmptyState>
      )}
      {line?.status === 'transcribing' && (
        <EmptyState
          pose="listening"
          title={t('voiceNote.transcribing')}
          description={t('voiceNote.transcribingHint')}
        >
          <Spinner />
        </EmptyState>
      )}
      {line?.errorCode && (
        <EmptyState
          pose={line.errorCode === 'offline' ? 'sleeping' : 'thinking'}
          title={t(`errors.${line.errorCode}`)}
          description={t('voiceNote.kept')}
        >
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => translateVoiceNote(session, audioPath)}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
