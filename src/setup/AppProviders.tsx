import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { WordingProvider } from '@/core/i18n/wording';
import { ServicesProvider } from '@/core/services';
import { PlacesProvider } from '@/features/places/application/hooks';
import { SettingsProvider } from '@/features/settings/application/hooks';
import { TripsProvider } from '@/features/trip/application/hooks';
import { DirectionView } from '@/shared/components';

import type { App } from './createApp';
import { StorageHealthProvider } from './storageHealth';

export function AppProviders({ app, children }: { app: App; children: ReactNode }) {
  const wording = useStore(app.settings.wording);
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    void app.launched.then(() => setIsLaunched(true));
  }, [app]);

  // The launch screen stays until something is drawn.
  if (!isLaunched) return null;

  return (
    <ServicesProvider value={app.services}>
      <QueryClientProvider client={app.queryClient}>
        <I18nextProvider i18n={app.settings.i18n}>
          <WordingProvider value={wording}>
            <StorageHealthProvider value={app.storageHealth}>
              <SettingsProvider value={app.settings}>
                <PlacesProvider value={app.places}>
                  <TripsProvider value={app.trips}>
                    <GestureHandlerRootView>
                      <DirectionView style={StyleSheet.absoluteFill}>{children}</DirectionView>
                    </GestureHandlerRootView>
                  </TripsProvider>
                </PlacesProvider>
              </SettingsProvider>
            </StorageHealthProvider>
          </WordingProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesProvider>
  );
}
