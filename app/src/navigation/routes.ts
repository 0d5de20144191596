import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImportResult } from '../domain/sharedAudio';

export type TabRoutes = Record<'Talk' | 'Phrases' | 'History' | 'Settings', undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FaceToFace: undefined;
  SideBySide: undefined;
  Chat: undefined;
  SavedConversation: { conversationId: string };
  VoiceNote: ImportResult;
  Languages: undefined;
  KeyboardSetup: undefined;
  DataUse: undefined;
  Paywall: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const navigationRef = createNavigationContainerRef<StackRoutes>();

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
