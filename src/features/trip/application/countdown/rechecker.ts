import { createStore } from 'zustand';

import type { Point } from '@/core/geo';
import { failureOf, type RouteFailure } from '@/core/services/routeService';
import { earlierOf } from '@/core/time';
import { followDriver } from '@/features/places/domain/fix';
import type { DriveTime } from '@/features/traffic/domain/driveTime';

import { departureFor } from '../../domain/departure';
import { afterRecheck } from '../../domain/recheck';
import { routeOf, type Trip } from '../../domain/trip';
import type { Dependencies } from '../dependencies';
import type { TripKeeper } from './tripKeeper';

type CheckStatus = { isChecking: boolean; failure: RouteFailure | null };

const NOT_CHECKING: CheckStatus = { isChecking: false, failure: null };

/** The one re-check that the timer, Refresh, the heads-up and a background wake all run. */
export function createRechecker(dependencies: Dependencies, keeper: TripKeeper) {
  const { services, queryClient, settings, places, traffic } = dependencies;
  const { clock, lifecycle } = services;
  const { setState, ...status } = createStore(() => NOT_CHECKING);
  let latestRun = new AbortController();

  async function currentOrigin(trip: Trip): Promise<Point> {
    const { origin } = routeOf(trip);
    if (trip.originKind !== 'current' || !lifecycle.isForeground()) return origin;
    const driver = await places.whereabouts.refresh();
    return driver ? followDriver(origin, driver) : origin;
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
      const origin = await currentOrigin(trip);
      if (signal.aborted) return;
      const drive = await askDriveTime(trip, origin);
      if (signal.aborted) return;

      setState(NOT_CHECKING);
      const thresholds = settings.preferences.get();
      await keeper.change((latest) =>
        afterRecheck(latest, { drive, origin, thresholds, now: clock.now() }),
      );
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

  return { status, recheck, abandon };
}
