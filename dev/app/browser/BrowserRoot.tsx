import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** react-native-web resolves `start` and `end` styles from its own `dir` prop instead of the `direction` style. */
export function BrowserRoot({ children }: { children: ReactNode }) {
  const browserProps = { dir: useTranslation().i18n.dir() };
  return (
    <View {...browserProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
