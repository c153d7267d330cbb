import pTimeout from 'p-timeout';

import { attempt } from '@/core/attempt';
import type { Point } from '@/core/geo';
import type { RouteFailure } from '@/core/services/routeService';
import { SECOND_MS } from '@/core/time';
import { locate } from '@/features/places/application/location';
import { fetchLevels } from '@/features/traffic/application/barQueries';

import { needsFreshBar } from '../domain/lockedChecks';
import { afterRecheck } from '../domain/recheck';
import { awayFromStart, routeOf, type Trip } from '../domain/trip';
import { checkTraffic } from './checkTraffic';
import type { Dependencies } from './dependencies';

// A driver may glance at the app for only a few seconds, and traffic matters more than a fix.
const FIX_WAIT_MS = SECOND_MS;

type TripAccess = {
  runningTrip(): Trip | null;
  update(rule: (trip: Trip) => Trip): Promise<void>;
  followDriver(point: Point): void;
};

/** One re-check: the driver's location, the drive, and then the bar. Resolves to its failure, if any. */
export async function recheckTrip(
  { services: { clock, lifecycle, locator, log }, settings, traffic }: Dependencies,
  { runningTrip, update, followDriver }: TripAccess,
  signal: AbortSignal,
): Promise<RouteFailure | null> {
  const startedAt = clock.now();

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

  /** In the foreground, the countdown screen keeps the bar fresh. */
  async function refreshBar(trip: Trip | null): Promise<void> {
    if (!trip || signal.aborted || lifecycle.isForeground() || !needsFreshBar(trip, startedAt))
      return;
    const fetchBar = () => fetchLevels(traffic, routeOf(trip), trip.arriveAt);
    const { value: levels } = await attempt(log, 'traffic bar', fetchBar, Infinity);
    if (levels && !signal.aborted)
      await update((latest) => ({ ...latest, levels, levelsAt: startedAt }));
  }

  const driverFound = findDriver();
  await pTimeout(driverFound, { milliseconds: FIX_WAIT_MS, message: false });
  const checked = runningTrip();
  let failure = await check(checked);

  // A slow fix from somewhere new gets a check of its own.
  await driverFound;
  const latest = runningTrip();
  const hasMoved = checked && latest && awayFromStart(checked) !== awayFromStart(latest);
  if (hasMoved) failure = await check(latest);

  if (!failure) await refreshBar(runningTrip());
  return failure;
}
