import type { ComponentType } from 'react';

import { requiredContext } from '../requiredContext';
import type {
  BackgroundLocation,
  BackgroundRefresh,
  Clock,
  KeyValueStorage,
  Lifecycle,
  Locator,
  Log,
  PhoneLocale,
  System,
} from './device';
import type { LiveActivity } from './liveActivity';
import type { Notifier } from './notifier';
import type { RouteService } from './routeService';
import type { MapProps, TimeWheelProps } from './views';

/** Everything that the app needs from the device. The entry point hands it in. */
export type Services = {
  routes: RouteService;
  notifier: Notifier;
  liveActivity: LiveActivity;
  locator: Locator;
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  background: BackgroundRefresh;
  backgroundLocation: BackgroundLocation;
  locale: PhoneLocale;
  system: System;
  log: Log;
  newId(): string;
  MapView: ComponentType<MapProps>;
  TimeWheel: ComponentType<TimeWheelProps>;
};

export const [ServicesProvider, useServices] = requiredContext<Services>('Services');
