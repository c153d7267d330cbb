import type { QueryClient } from '@tanstack/react-query';

import { requiredContext } from '@/core/requiredContext';
import type { Clock } from '@/core/services/device';
import type { RouteService } from '@/core/services/routeService';

import type { RequestBudget } from '../data/requestBudget';

/** What a traffic query needs. There is one for the app, so all requests share one budget. */
export type Traffic = {
  routes: RouteService;
  clock: Clock;
  budget: RequestBudget;
  queryClient: QueryClient;
};

export const [TrafficProvider, useTraffic] = requiredContext<Traffic>('Traffic');
