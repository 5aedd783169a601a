import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BadgeAnnouncement } from '@/features/badges';
import { useApplyStoredLanguage } from '@/features/settings';
import { typography, useColors, useIsDark } from '@/shared/theme';

import { StartupGate } from '../components/StartupGate';

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <StartupGate>
          <RootStack />
          <BadgeAnnouncement />
        </StartupGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  useApplyStoredLanguage();
  const { t } = useTranslation();
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.textPrimary,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.hairline,
    notification: colors.error,
  };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack
        screenOptions={{
          // Each screen sets its own title; the default would be the route's file name.
          title: '',
          headerTitleAlign: 'center',
          headerTitleStyle: typography.heading,
          headerShadowVisible: false,
          headerBackTitle: t('common.back'),
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen
          name="viewer"
          options={{ headerShown: false, animation: 'fade', gestureEnabled: false }}
        />
      </Stack>
    </ThemeProvider>
  );
}
