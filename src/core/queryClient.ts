import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Log } from './services/device';
import { failureOf } from './services/routeService';
import { SECOND_MS } from './time';

const MAX_RETRIES = 3;

/**
 * `focusManager` is deliberately not tied to the app's state: React Query pauses retries while
 * unfocused, which would hang a background re-check.
 */
export function createQueryClient(log: Log): QueryClient {
  return new QueryClient({
    // A key's first item names the step. The rest can hold a location, so it is not logged.
    queryCache: new QueryCache({
      onError: (cause, { queryKey }) => log.error(String(queryKey[0]), cause),
    }),
    mutationCache: new MutationCache({
      onError: (cause, _variables, _context, { options }) =>
        log.error(String(options.mutationKey?.[0]), cause),
    }),
    defaultOptions: {
      queries: {
        retry: (retries, error) => failureOf(error) === 'rateLimited' && retries < MAX_RETRIES,
        retryDelay: (retries) => 2 ** (retries + 1) * SECOND_MS,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
