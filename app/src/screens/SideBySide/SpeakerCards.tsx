import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusMascot } from '../../components/conversation/StatusMascot';
import { AppText } from '../../components/ui/AppText';
import { RADII } from '../../constants/theme';
import type { Session } from '../../domain/conversation/session';
import { useLabels } from '../../hooks/useLabels';
import { createStyleHook } from '../../hooks/useTheme';

function SpeakerCard({ speakerLabel, languageLabel }: { speakerLabel: string; languageLabel: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <AppText size={12} color="textSecondary" maxFontSizeMultiplier={1.3}>
        {speakerLabel}
      </AppText>
      <AppText size={14} weight="semibold" maxFontSizeMultiplier={1.3} isCentered>
        {languageLabel}
      </AppText>
    </View>
  );
}

/** Each card is on the side of that speaker's bubbles. */
export function SpeakerCards({ session }: { session: Session }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getBilingualVarietyLabel } = useLabels();
  const { userLang, targetVariety } = session.conversation;
  return (
    <View style={styles.row}>
      <SpeakerCard
        speakerLabel={t('conversation.them')}
        languageLabel={getBilingualVarietyLabel(targetVariety)}
      />
      <StatusMascot session={session} size={56} />
      <SpeakerCard speakerLabel={t('conversation.you')} languageLabel={t(`languages.${userLang}`)} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: 4, paddingHorizontal: 16, paddingBottom: 12 },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
