import { QueryObserver, type QueryClient, type QueryObserverResult } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { Stop } from '@/core/keepRunning';
import type { TravelTime } from '@/core/services/routeService';

import { allParts, LOADING_BAR, type Bar, type Part } from '../domain/bar';
import { levelOf, type PartStatus } from '../domain/level';
import { routeKeyOf, type RouteEnds } from '../domain/route';
import type { BarQueries } from './barQueries';

type Answer = QueryObserverResult<TravelTime | null>;

function statusOf({ lengthM }: Part, current: Answer, baseline: Answer): PartStatus {
  // The bar says "traffic now", so a colour that could not be refreshed is not kept.
  if (current.isError || baseline.isError) return 'unknown';
  if (current.isPending || baseline.isPending) return 'loading';
  return levelOf({ lengthM, current: current.data, baseline: baseline.data });
}

/**
 * A store that fills with a route's bar as answers come. Watchers of one route share its requests,
 * and React Query drops those still waiting when the last of them stops.
 */
export function createBarWatcher(queryClient: QueryClient, queries: BarQueries) {
  const { setState, ...store } = createStore<Bar>(() => LOADING_BAR);

  function watchParts(routeKey: string, parts: Part[]): Stop {
    const watched = parts.map((part) => ({
      part,
      current: new QueryObserver(queryClient, queries.partTime(part, 'current')),
      baseline: new QueryObserver(queryClient, queries.partTime(part, 'baseline')),
    }));
    const observers = watched.flatMap(({ current, baseline }) => [current, baseline]);

    function publish() {
      const statuses = watched.map(({ part, current, baseline }) =>
        statusOf(part, current.getCurrentResult(), baseline.getCurrentResult()),
      );
      const isSettled = observers.every((observer) => !observer.getCurrentResult().isFetching);
      setState({ routeKey, parts, statuses, isSettled });
    }

    const stops = observers.map((observer) => observer.subscribe(publish));
    publish();
    return () => stops.forEach((stop) => stop());
  }

  function watch(route: RouteEnds, arriveAt: Date): Stop {
    const routeKey = routeKeyOf(route);
    const line = new QueryObserver(queryClient, queries.parts(route, arriveAt));
    let stopParts: Stop | undefined;

    function onLine({ data: parts, isError }: QueryObserverResult<Part[]>) {
      if (parts) stopParts ??= watchParts(routeKey, parts);
      else if (isError)
        setState({ ...LOADING_BAR, routeKey, statuses: allParts('unknown'), isSettled: true });
      else setState({ ...LOADING_BAR, routeKey });
    }

    const stopLine = line.subscribe(onLine);
    onLine(line.getCurrentResult());
    return () => {
      stopLine();
      stopParts?.();
    };
  }

  return { ...store, watch };
}
