import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { usePalette } from '@/core/theme';
import { useTrip } from '@/features/trip/application/tripStore';
import { useShowCountdown } from '@/features/trip/application/useShowCountdown';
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
  const { notifier } = useServices();
  const { direction } = useWording();
  const colors = usePalette();
  const showCountdown = useShowCountdown();

  const recheck = useTrip((trips) => trips.recheck);

  useEffect(
    () =>
      notifier.onTap(() => {
        showCountdown();
        void recheck();
      }),
    [notifier, recheck, showCountdown],
  );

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
        <Stack.Screen name="pin" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="countdown" options={{ animation: 'none' }} />
      </Stack>
    </LocaleProvider>
  );
}
