import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Mascot, type MascotPose } from './Mascot';

interface EmptyStateProps {
  pose: MascotPose;
  title: string;
  description?: string;
  children?: ReactNode;
}

export function EmptyState({ pose, title, description, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <Entrance style={styles.container}>
      <Mascot pose={pose} size={isShortScreen ? 104 : 168} />
      <AppText size={20} weight="semibold" isCentered followsScript>
        {title}
      </AppText>
      {description && (
        <AppText size={14} color="textSecondary" isCentered followsScript>
          {description}
        </AppText>
      )}
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 16 },
});
