import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears or changes. iOS has no live regions. */
export function AlertText({ children, ...props }: AppTextProps & { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <AppText role="alert" {...props}>
      {children}
    </AppText>
  );
}
