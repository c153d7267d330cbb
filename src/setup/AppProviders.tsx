import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { WordingProvider } from '@/core/i18n/wording';
import { ServicesProvider } from '@/core/services';
import { StorageProvider } from '@/core/storage/storageStore';
import { PlacesProvider } from '@/features/places/application/placesStore';
import { SettingsProvider } from '@/features/settings/application/settingsStore';
import { TrafficProvider } from '@/features/traffic/application/traffic';
import { PlannerProvider } from '@/features/trip/application/plannerStore';
import { TripProvider } from '@/features/trip/application/tripStore';
import { UpcomingProvider } from '@/features/upcoming/application/upcomingStore';
import { DirectionView } from '@/shared/components';

import type { App } from './createApp';

type Props = { app: App; children: ReactNode };

export function AppProviders({ app, children }: Props) {
  const wording = useStore(app.settings, (settings) => settings.wording);
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    void app.launched.then(() => setIsLaunched(true));
  }, [app]);

  // The launch screen stays until something is drawn.
  if (!isLaunched) return null;

  return (
    <ServicesProvider value={app.services}>
      <QueryClientProvider client={app.traffic.queryClient}>
        <TrafficProvider value={app.traffic}>
          <I18nextProvider i18n={app.translator}>
            <WordingProvider value={wording}>
              <StoreProviders app={app}>
                <GestureHandlerRootView>
                  <DirectionView style={StyleSheet.absoluteFill}>{children}</DirectionView>
                </GestureHandlerRootView>
              </StoreProviders>
            </WordingProvider>
          </I18nextProvider>
        </TrafficProvider>
      </QueryClientProvider>
    </ServicesProvider>
  );
}

function StoreProviders({ app, children }: Props) {
  return (
    <StorageProvider value={app.storage}>
      <SettingsProvider value={app.settings}>
        <PlacesProvider value={app.places}>
          <PlannerProvider value={app.planner}>
            <TripProvider value={app.trip}>
              <UpcomingProvider value={app.upcoming}>{children}</UpcomingProvider>
            </TripProvider>
          </PlannerProvider>
        </PlacesProvider>
      </SettingsProvider>
    </StorageProvider>
  );
}
