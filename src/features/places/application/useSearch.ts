import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/core/services';
import { answeredInTime, failureOf, type RouteFailure } from '@/core/services/routeService';
import { LONGEST_TEXT, tidyText } from '@/core/text';
import { MINUTE_MS } from '@/core/time';
import { useIsVisible } from '@/core/useIsVisible';

import { readPasted } from '../domain/pastedPlace';
import { foundSpot, type Spot } from '../domain/spot';
import { useLocation } from './location';

export const MAX_QUERY_LENGTH = 200;

// Longer than the gap between two keys, so that a typed word is one request.
const TYPING_PAUSE_MS = 400;

type SearchStatus =
  'blank' | 'tooLong' | 'unreadableLink' | 'searching' | 'answered' | RouteFailure;

/** `query` is the words being looked for, and is empty if there are none. */
export type Search = { status: SearchStatus; query: string; spots: Spot[]; retry(): void };

/** What can be told from the text alone, on the phone. */
function readTyped(typed: string): Omit<Search, 'retry'> {
  const nothing = { query: '', spots: [] };
  const text = tidyText(typed);
  if (text === '') return { ...nothing, status: 'blank' };
  if (text.length > LONGEST_TEXT) return { ...nothing, status: 'tooLong' };

  const pasted = readPasted(text);
  if (pasted === 'unreadableLink') return { ...nothing, status: pasted };
  if ('point' in pasted) {
    const spot = foundSpot({ ...pasted.point, name: pasted.name, address: '', timeZone: null });
    return { status: 'answered', query: '', spots: [{ ...spot, needsAddress: true }] };
  }
  if (pasted.query.length > MAX_QUERY_LENGTH) return { ...nothing, status: 'tooLong' };
  return { status: 'searching', query: pasted.query, spots: [] };
}

export function useSearch(typed: string): Search {
  const { routes } = useServices();
  const isVisible = useIsVisible();
  const near = useLocation({ isVisible, asks: false }).point;
  const read = readTyped(typed);
  const { query } = read;
  const [pausedOn] = useDebounce(query, TYPING_PAUSE_MS);

  const { data, failureReason, refetch } = useQuery({
    queryKey: ['search', query.toLowerCase()],
    queryFn: async () => (await answeredInTime(routes.search(query, near))).map(foundSpot),
    enabled: query !== '' && query === pausedOn,
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : false),
    subscribed: isVisible,
  });

  const retry = () => void refetch();
  if (data) return { status: 'answered', query, spots: data, retry };
  return { ...read, status: failureReason ? failureOf(failureReason) : read.status, retry };
}
