import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { requiredContext } from '@/core/requiredContext';
import type { Services } from '@/core/services';
import type { Clock } from '@/core/services/device';
import type { RouteFailure, RouteService } from '@/core/services/routeService';
import type { Store } from '@/core/store';

import { createRequestBudget, type RequestBudget } from '../data/requestBudget';

/** How the latest drive-time request went. React Query forgets an error as soon as it asks again. */
type LastRequestStore = {
  routeKey: string;
  failure: RouteFailure | null;
  report(routeKey: string, failure: RouteFailure | null): void;
};

/** What a traffic query needs. There is one for the app, so all requests share one budget. */
export type Traffic = {
  routes: RouteService;
  clock: Clock;
  budget: RequestBudget;
  queryClient: QueryClient;
  lastRequest: Store<LastRequestStore>;
};

export function createTraffic({ clock, routes }: Services, queryClient: QueryClient): Traffic {
  const lastRequest = createStore<LastRequestStore>((set) => ({
    routeKey: '',
    failure: null,
    report: (routeKey, failure) => set({ routeKey, failure }),
  }));
  return { routes, clock, queryClient, lastRequest, budget: createRequestBudget(clock) };
}

export const [TrafficProvider, useTraffic] = requiredContext<Traffic>('Traffic');
