import { QueryClient } from '@tanstack/react-query';

import { failureOf } from './services/routeService';
import { SECOND_MS } from './time';

const MAX_RETRIES = 3;

/**
 * `focusManager` is deliberately not tied to the app's state: React Query pauses retries while
 * unfocused, which would hang a background re-check.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retries, error) => failureOf(error) === 'rateLimited' && retries < MAX_RETRIES,
        retryDelay: (retries) => 2 ** (retries + 1) * SECOND_MS,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
    },
  });
}
