import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { usePalette } from '@/core/theme';
import { useNotificationTaps } from '@/features/trip/application/useNotificationTaps';
import { TripAboveScreen } from '@/features/trip/presentation/TripElsewhere';
import { DirectionView } from '@/shared/components';

/**
 * Wraps each screen that covers the tabs. A provider measures its own safe area, so each part
 * clears the status bar only when it is really under it.
 */
function OverTabs({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <DirectionView>
        <TripAboveScreen />
      </DirectionView>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </SafeAreaProvider>
  );
}

export function AppStack() {
  const { direction } = useWording();
  const colors = usePalette();
  useNotificationTaps();

  return (
    <LocaleProvider direction={direction}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <OverTabs>{children}</OverTabs>
        }
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="picker" options={{ presentation: 'modal' }} />
        <Stack.Screen name="day" options={{ presentation: 'modal' }} />
        <Stack.Screen name="pin" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="countdown" options={{ animation: 'none' }} />
      </Stack>
    </LocaleProvider>
  );
}
