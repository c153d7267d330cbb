import pTimeout from 'p-timeout';

import { attempt } from '@/core/attempt';
import type { Point } from '@/core/geo';
import type { RouteFailure } from '@/core/services/routeService';
import { SECOND_MS } from '@/core/time';
import { locate } from '@/features/places/application/location';

import { afterRecheck } from '../domain/recheck';
import { awayFromStart, type Trip } from '../domain/trip';
import { checkTraffic } from './checkTraffic';
import type { Dependencies } from './dependencies';

// A driver may glance at the app for only a few seconds, and traffic matters more than a fix.
const FIX_WAIT_MS = SECOND_MS;

type TripAccess = {
  runningTrip(): Trip | null;
  update(rule: (trip: Trip) => Trip): Promise<void>;
  followDriver(point: Point): void;
};

/** One re-check: finds the driver, then asks for the drive. Resolves to its failure, if any. */
export async function recheckTrip(
  { services: { clock, lifecycle, locator, log }, settings, traffic }: Dependencies,
  { runningTrip, update, followDriver }: TripAccess,
  signal: AbortSignal,
): Promise<RouteFailure | null> {
  async function findDriver(): Promise<void> {
    if (!lifecycle.isForeground()) return;
    const { value: fix } = await attempt(log, 'location', () => locate(locator), Infinity);
    if (fix?.point && !signal.aborted) followDriver(fix.point);
  }

  async function check(trip: Trip | null): Promise<RouteFailure | null> {
    if (!trip || signal.aborted) return null;
    const thresholds = settings.getState().preferences;
    return checkTraffic(traffic, trip, signal, (answers, isComplete) =>
      update((latest) =>
        afterRecheck(latest, { answers, isComplete, thresholds, now: clock.now() }),
      ),
    );
  }

  const driverFound = findDriver();
  await pTimeout(driverFound, { milliseconds: FIX_WAIT_MS, message: false });
  const checked = runningTrip();
  const failure = await check(checked);

  // A slow fix from somewhere new gets a check of its own.
  await driverFound;
  const latest = runningTrip();
  const hasMoved = checked && latest && awayFromStart(checked) !== awayFromStart(latest);
  return hasMoved ? check(latest) : failure;
}
