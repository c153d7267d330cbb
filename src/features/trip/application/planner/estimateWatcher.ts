import { QueryObserver, type QueryObserverResult } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Stop } from '@/core/keepRunning';
import { failureOf, type RouteFailure } from '@/core/services/routeService';
import { SECOND_MS } from '@/core/time';
import { RECOVERY_MS } from '@/features/traffic/data/requestBudget';
import type { DriveTime } from '@/features/traffic/domain/driveTime';
import { routeKeyOf, type RouteEnds } from '@/features/traffic/domain/route';

import { departureFor } from '../../domain/departure';
import { bufferOf } from '../../domain/draft';
import type { Dependencies } from '../dependencies';
import type { DraftEditor } from './draftEditor';

/** Keeps the draft's estimate fresh, and holds the reason when it cannot. */
export function createEstimateWatcher(
  { queryClient, settings, traffic }: Dependencies,
  editor: DraftEditor,
) {
  const { setState, ...failure } = createStore<RouteFailure | null>(() => null);

  function watch(route: RouteEnds, arriveAt: Date): Stop {
    const intervalMs = settings.preferences.get().foregroundRecheckSec * SECOND_MS;

    // The buffer is read when an answer comes, so that changing it sends no request.
    function departureAfter(travelSec: number): Date {
      const bufferMin = bufferOf(editor.draft.get(), settings.preferences.get().defaultBufferMin);
      return departureFor({ arriveAt, travelSec, bufferMin });
    }

    const onWait = () => setState('rateLimited');

    function publish({ data, error, failureReason, isFetching }: QueryObserverResult<DriveTime>) {
      const problem = failureReason ?? error;
      if (problem) setState(failureOf(problem));
      else if (!isFetching) setState(null);

      const estimate = data && { ...data, routeKey: routeKeyOf(route), arriveAt };
      if (estimate && !shallow(estimate, editor.draft.get()?.estimate)) editor.edit({ estimate });
    }

    const observer = new QueryObserver(queryClient, {
      ...traffic.driveTimeQuery({ purpose: 'planning', route, arriveAt, departureAfter, onWait }),
      staleTime: intervalMs,
      refetchInterval: ({ state }) => (state.error ? RECOVERY_MS : intervalMs),
    });
    const stop = observer.subscribe(publish);
    publish(observer.getCurrentResult());

    return () => {
      stop();
      setState(null);
    };
  }

  /** Clears the failure first, so that the driver sees the new attempt. */
  function retry(): void {
    setState(null);
    traffic.retryFailed('planning');
    traffic.retryFailed('bar');
  }

  return { failure, watch, retry };
}
