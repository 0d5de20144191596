import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from './AppText';
import { Mascot, type MascotPose } from './Mascot';

interface HeroProps {
  pose: MascotPose;
  title: ReactNode;
  description: string;
}

export function Hero({ pose, title, description }: HeroProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={isShortScreen ? 80 : 176} />
      <AppText role="heading" size={isShortScreen ? 20 : 28} weight="bold" isCentered>
        {title}
      </AppText>
      <AppText size={isShortScreen ? 14 : 16} color="textSecondary" isCentered>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4 },
});
