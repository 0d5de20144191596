import type { TargetVariety } from '@wakha/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Entrance } from '../../components/ui/Entrance';
import { RADII } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { createStyleHook } from '../../hooks/useTheme';
import { COUNTERPART_TEXT } from '../../locales/counterpart';

export function FirstUseInstructions({ variety }: { variety: TargetVariety }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useIsShortScreen() ? 16 : 20;
  return (
    <Entrance style={styles.container}>
      <View style={[styles.bubble, styles.userBubble]}>
        <AppText size={size} weight="semibold" color="userForeground">
          {t('conversation.sideFirstUse')}
        </AppText>
      </View>
      <View style={[styles.bubble, styles.counterpartBubble]}>
        <AppText size={size} weight="semibold" color="counterpartForeground" followsScript>
          {COUNTERPART_TEXT[variety].firstUse}
        </AppText>
      </View>
    </Entrance>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  bubble: { width: '88%', padding: 16, borderRadius: RADII.card },
  userBubble: { alignSelf: 'flex-end', backgroundColor: colors.userSurface },
  counterpartBubble: { backgroundColor: colors.counterpartSurface },
}));
