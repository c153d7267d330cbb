import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/core/services';

import { createRequestBudget } from '../data/requestBudget';
import { createBarQueries } from './barQueries';
import { createBarWatcher } from './barWatcher';
import { createDriveTimeQuery } from './driveTimeQueries';

export function createTraffic(services: Services, queryClient: QueryClient) {
  const budget = createRequestBudget(services.clock);
  const barQueries = createBarQueries(services, budget);

  /** Asks again, at once, for whatever is on screen and failed. */
  function retryFailed(subject: 'planning' | 'bar'): void {
    void queryClient.refetchQueries(
      { queryKey: [subject], type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  return {
    driveTimeQuery: createDriveTimeQuery(services, budget),
    newBarWatcher: () => createBarWatcher(queryClient, barQueries),
    retryFailed,
  };
}

export type Traffic = ReturnType<typeof createTraffic>;
