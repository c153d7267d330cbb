import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/core/services';
import { answeredInTime } from '@/core/services/routeService';
import { tidyText } from '@/core/text';
import { MINUTE_MS } from '@/core/time';
import { useIsVisible } from '@/core/useIsVisible';

import { foundSpot, type Spot } from '../domain/spot';
import { useLocation } from './location';

export const MAX_QUERY_LENGTH = 200;

// Longer than the gap between two keys, so that a typed word is one request.
const TYPING_PAUSE_MS = 400;

type SearchStatus = 'blank' | 'tooLong' | 'searching' | 'failed' | 'noMatch' | 'found';

export type Search = { status: SearchStatus; spots: Spot[]; retry(): void };

export function useSearch(typed: string): Search {
  const { routes } = useServices();
  const near = useLocation({ isVisible: useIsVisible(), asks: false }).point;
  const text = tidyText(typed);
  const [query] = useDebounce(text, TYPING_PAUSE_MS);

  const {
    data = [],
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['search', query.toLowerCase()],
    queryFn: async () => {
      const found = await answeredInTime(routes.search(query, near));
      return found.map(foundSpot);
    },
    enabled: query !== '' && query.length <= MAX_QUERY_LENGTH,
    // Results stay while the driver refines a search, but not once the field has been cleared.
    placeholderData: query === '' ? undefined : keepPreviousData,
    staleTime: MINUTE_MS,
  });

  function currentStatus(): SearchStatus {
    if (text === '') return 'blank';
    if (text.length > MAX_QUERY_LENGTH) return 'tooLong';
    if (data.length > 0) return 'found';
    if (text !== query || isFetching) return 'searching';
    return isError ? 'failed' : 'noMatch';
  }

  const status = currentStatus();
  return { status, spots: status === 'found' ? data : [], retry: () => void refetch() };
}
