import Ionicons from '@expo/vector-icons/Ionicons';
import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryErrorResetBoundary,
} from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import boldFont from '../assets/fonts/IBMPlexSansArabic-Bold.ttf';
import regularFont from '../assets/fonts/IBMPlexSansArabic-Regular.ttf';
import semiboldFont from '../assets/fonts/IBMPlexSansArabic-SemiBold.ttf';
import { showErrorNotice } from './components/ui/notices';
import { INTERFACE_LANGUAGES } from './constants/languages';
import { FONT_FAMILIES } from './constants/theme';
import { createRuntime, type Runtime } from './domain/runtime';
import { DATABASE_QUERY_KEY } from './hooks/useDatabaseQuery';
import { RuntimeContext } from './hooks/useRuntime';
import { i18n } from './locales/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { navigationRef } from './navigation/routes';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/Services';
import type { IncomingShare } from './services/useDeviceShare';
import type { Settings } from './stores/persistedStores';

// The splash screen stays until the stored settings have selected the first screen.
void preventAutoHideAsync();

interface AppProps {
  /** Read once, at launch. */
  services: Services;
  incomingShare: IncomingShare;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: showErrorNotice }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

function applyInterfaceLanguage({ userLang }: Pick<Settings, 'userLang'>): void {
  void i18n.changeLanguage(INTERFACE_LANGUAGES[userLang].localeCode);
}

async function launchApp(services: Services, queryClient: QueryClient): Promise<Runtime> {
  // The device's language applies until the settings load, so that a failed launch is explained in it.
  applyInterfaceLanguage({ userLang: services.system.getDeviceLanguage() });
  const [runtime] = await Promise.all([
    createRuntime(services, {
      onLimitReached: () => navigationRef.navigate('Paywall'),
      onDatabaseWrite: () => void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
      onError: showErrorNotice,
    }),
    loadFonts({
      ...Ionicons.font,
      [FONT_FAMILIES.regular]: regularFont,
      [FONT_FAMILIES.semibold]: semiboldFont,
      [FONT_FAMILIES.bold]: boldFont,
    }),
  ]);
  applyInterfaceLanguage(runtime.settingsStore.getState());
  runtime.settingsStore.subscribe(applyInterfaceLanguage);
  return runtime;
}

function LaunchedApp({ services, incomingShare }: AppProps) {
  const { data: runtime } = useQuery({
    queryKey: ['runtime'],
    queryFn: ({ client }) => launchApp(services, client),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <AppNavigation incomingShare={incomingShare} />
    </RuntimeContext>
  );
}

export function App(props: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={resetFailedQueries}>
              <LaunchedApp {...props} />
            </ErrorBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
