import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Mascot } from '../../components/ui/Mascot';
import { Sheet } from '../../components/ui/Sheet';
import { cancelLineTask } from '../../domain/conversation/lineTask';
import type { Session } from '../../domain/conversation/session';
import type { LineSpeaker } from '../../domain/models';
import { useLabels } from '../../hooks/useLabels';
import { COUNTERPART_TEXT } from '../../locales/counterpart';

interface LanguageQuestionSheetProps {
  session: Session;
  onAnswer: (speaker: LineSpeaker) => void;
}

export function LanguageQuestionSheet({ session, onAnswer }: LanguageQuestionSheetProps) {
  const { t } = useTranslation();
  const { getBilingualVarietyLabel } = useLabels();
  const { userLang, targetVariety } = session.conversation;
  const discardLine = () => cancelLineTask(session);

  return (
    <Sheet title={t('conversation.whichLanguage')} hasUnsavedInput onClose={discardLine}>
      <View style={styles.question}>
        <Mascot pose="thinking" size={104} />
        <AppText size={20} weight="semibold" isCentered followsScript>
          {COUNTERPART_TEXT[targetVariety].whichLanguage}
        </AppText>
      </View>
      <View style={styles.answers}>
        <Button
          label={getBilingualVarietyLabel(targetVariety)}
          variant="outlined"
          onPress={() => onAnswer('other')}
          style={styles.answer}
        />
        <Button
          label={t(`languages.${userLang}`)}
          variant="outlined"
          onPress={() => onAnswer('user')}
          style={styles.answer}
        />
      </View>
      <Button label={t('common.discard')} variant="text" isCompact onPress={discardLine} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center' },
  answers: { flexDirection: 'row', gap: 12 },
  answer: { flex: 1, paddingHorizontal: 8 },
});
