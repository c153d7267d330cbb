import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import type { Point } from '@/core/geo';
import { failureOf, type RouteFailure } from '@/core/services/routeService';
import { earlierOf, SECOND_MS } from '@/core/time';
import type { DriveTime } from '@/features/traffic/domain/driveTime';

import { departureFor } from '../../domain/departure';
import { afterRecheck, movedOrigin } from '../../domain/recheck';
import { routeOf, type Trip } from '../../domain/trip';
import type { Dependencies } from '../dependencies';
import type { TripKeeper } from './tripKeeper';

// A driver may glance at the app for only a few seconds, and traffic matters more than a fix.
const FIX_WAIT_MS = SECOND_MS;

type CheckStatus = { isChecking: boolean; failure: RouteFailure | null };

const NOT_CHECKING: CheckStatus = { isChecking: false, failure: null };

/** The one re-check that the timer, Refresh, the heads-up and a background wake all run. */
export function createRechecker(dependencies: Dependencies, keeper: TripKeeper) {
  const { services, queryClient, settings, places, traffic } = dependencies;
  const { clock, lifecycle } = services;
  const { whereabouts } = places;
  const { setState, ...status } = createStore(() => NOT_CHECKING);
  let latestRun = new AbortController();

  async function waitBrieflyForFix(trip: Trip): Promise<void> {
    if (trip.originKind !== 'current' || !lifecycle.isForeground()) return;
    // A move that is already known needs no new fix, which would only set off another re-check.
    if (movedOrigin(trip, whereabouts.getState())) return;
    await pTimeout(whereabouts.refresh(), { milliseconds: FIX_WAIT_MS, message: false });
  }

  /** A fix that came too late for its re-check gets another, if the driver has moved. */
  function recheckIfMoved(): void {
    const trip = keeper.saved.get();
    if (trip && movedOrigin(trip, whereabouts.getState())) void recheck();
  }

  function askDriveTime(trip: Trip, origin: Point): Promise<DriveTime> {
    return queryClient.query(
      traffic.driveTimeQuery({
        purpose: 'recheck',
        route: { ...routeOf(trip), origin },
        arriveAt: trip.arriveAt,
        // Once live traffic has brought the departure near, a mild forecast must not hide it again.
        departureAfter: (travelSec) =>
          earlierOf(trip.departAt, departureFor({ ...trip, travelSec })),
      }),
    );
  }

  /** Does nothing while another runs. A failure keeps the last departure and its alert. */
  async function recheck(): Promise<void> {
    const trip = keeper.saved.get();
    if (trip?.state !== 'active' || status.getState().isChecking) return;

    latestRun = new AbortController();
    const { signal } = latestRun;
    setState({ isChecking: true });
    try {
      await waitBrieflyForFix(trip);
      if (signal.aborted) return;
      const origin = movedOrigin(trip, whereabouts.getState()) ?? routeOf(trip).origin;
      const drive = await askDriveTime(trip, origin);
      if (signal.aborted) return;

      setState(NOT_CHECKING);
      const thresholds = settings.preferences.get();
      await keeper.change((latest) =>
        afterRecheck(latest, { drive, origin, thresholds, now: clock.now() }),
      );
      recheckIfMoved();
    } catch (error) {
      if (!signal.aborted) setState({ isChecking: false, failure: failureOf(error) });
    }
  }

  /** Drops the running re-check, and any answer that it may yet get. */
  function abandon(): void {
    latestRun.abort();
    queryClient.removeQueries({ queryKey: ['recheck'] });
    setState(NOT_CHECKING);
  }

  return { status, recheck, recheckIfMoved, abandon };
}
