import pTimeout from 'p-timeout';

import { attempt } from '@/core/attempt';
import type { Point } from '@/core/geo';
import type { RouteFailure } from '@/core/services/routeService';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { locate } from '@/features/places/application/location';
import { fetchLevels } from '@/features/traffic/application/barQueries';
import { driveTimeQuery } from '@/features/traffic/application/driveTimeQuery';
import { isNearDeparture } from '@/features/traffic/domain/driveTime';

import { needsFreshBar } from '../domain/lockedChecks';
import { afterRecheck, needsLiveTraffic } from '../domain/recheck';
import { secondStartOf, routeOf, type Trip } from '../domain/trip';
import { checkTraffic } from './checkTraffic';
import type { Dependencies } from './dependencies';

// A driver may glance at the app for only a few seconds, and traffic matters more than a fix.
const FIX_WAIT_MS = SECOND_MS;

// A locked phone can wait out a slow request, and so sends one warning rather than two.
const PATIENCE_MS = { open: 2 * SECOND_MS, locked: 16 * SECOND_MS };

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
    return checkTraffic(traffic, trip, {
      arrivals: needsLiveTraffic(trip, startedAt) ? [trip.arriveAt, 'leavingNow'] : [trip.arriveAt],
      patienceMs: lifecycle.isForeground() ? PATIENCE_MS.open : PATIENCE_MS.locked,
      signal,
      async onAnswers(answers, isComplete) {
        const rule = (latest: Trip) =>
          afterRecheck(latest, { answers, isComplete, thresholds, now: clock.now() });
        // "Leave now" is hard to take back, so it waits to learn where the driver is.
        if (rule(trip).state !== trip.state && lifecycle.isForeground()) {
          await driverFound;
          if (signal.aborted || hasMovedSince(trip)) return;
        }
        await update(rule);
      },
    });
  }

  function hasMovedSince(checked: Trip): boolean {
    const latest = runningTrip();
    return !!latest && secondStartOf(latest) !== secondStartOf(checked);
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
  if (checked && hasMovedSince(checked)) failure = await check(runningTrip());

  if (!failure) await refreshBar(runningTrip());
  return failure;
}

/** The planner asks about live traffic from 30 minutes before departure, and a trip from 90. */
export async function checkLiveTraffic(
  { services: { clock, log }, settings, traffic }: Dependencies,
  trip: Trip,
  update: TripAccess['update'],
  signal: AbortSignal,
): Promise<void> {
  if (!needsLiveTraffic(trip, clock.now()) || isNearDeparture(trip.departAt, clock.now())) return;
  const thresholds = settings.getState().preferences;
  const query = {
    ...driveTimeQuery(traffic, routeOf(trip), 'leavingNow', 'driveTime'),
    staleTime: MINUTE_MS,
  };
  const { value: live } = await attempt(
    log,
    'live traffic',
    () => traffic.queryClient.query(query),
    Infinity,
  );
  if (!live || signal.aborted) return;

  const answers = [{ ...live, from: null }];
  await update((latest) =>
    afterRecheck(latest, { answers, isComplete: false, thresholds, now: clock.now() }),
  );
}
