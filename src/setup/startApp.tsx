import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { Services } from '@/core/services';

import { AppProviders } from './AppProviders';
import { createApp } from './createApp';

/** Starts the app on the given services, and returns its root component. */
export function startApp(services: Services): ComponentType {
  const app = createApp(services);
  const routes = require.context('../app');

  return function Root() {
    return (
      <AppProviders app={app}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
