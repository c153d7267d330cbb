import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { usePalette } from '@/core/theme';
import { useTrip } from '@/features/trip/application/tripStore';
import { useShowCountdown } from '@/features/trip/application/useShowCountdown';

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
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="picker" options={{ presentation: 'modal' }} />
        <Stack.Screen name="pin" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="countdown" options={{ animation: 'none' }} />
      </Stack>
    </LocaleProvider>
  );
}
