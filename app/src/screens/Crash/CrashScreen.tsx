import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { GradientScreen } from '../../components/layout/GradientScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  // A failure during launch happens while the splash screen still covers the app.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <GradientScreen>
      <ScrollContent>
        <EmptyState pose="thinking" title={t('crash.title')} description={t('crash.description')}>
          <Button icon="refresh" label={t('crash.restart')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollContent>
    </GradientScreen>
  );
}
