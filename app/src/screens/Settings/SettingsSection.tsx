import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <AppText role="heading" size={14} weight="semibold" color="textSecondary">
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 4 },
});
