import pTimeout from 'p-timeout';

import { attempt } from '@/core/attempt';
import type { Point } from '@/core/geo';
import { earlierOf, SECOND_MS } from '@/core/time';
import { locate } from '@/features/places/application/location';
import { fetchDriveTime, type Arrival } from '@/features/traffic/application/driveTimeQuery';
import { isNearDeparture, longerOf, type DriveTime } from '@/features/traffic/domain/driveTime';

import { departureFor } from '../domain/departure';
import { movedOrigin } from '../domain/recheck';
import { routeOf, type Trip } from '../domain/trip';
import type { Dependencies } from './dependencies';

// A driver may glance at the app for only a few seconds, and traffic matters more than a fix.
const FIX_WAIT_MS = SECOND_MS;

/** Asks for the trip's drive time, and again if a slow fix shows that the driver has moved. */
export async function checkTraffic(
  { services: { clock, lifecycle, locator, log }, traffic }: Dependencies,
  trip: Trip,
  signal: AbortSignal,
  onAnswer: (drive: DriveTime, origin: Point) => Promise<void>,
): Promise<void> {
  function ask(origin: Point, arrival: Arrival): Promise<DriveTime> {
    return traffic.queryClient.query({
      queryKey: ['recheck', arrival],
      queryFn: () => fetchDriveTime(traffic, { ...routeOf(trip), origin }, arrival, signal),
    });
  }

  async function checkFrom(origin: Point): Promise<void> {
    if (signal.aborted) return;
    const forecast = await ask(origin, trip.arriveAt);
    // Once live traffic has brought the departure near, a mild forecast must not hide it again.
    const departAt = earlierOf(trip.departAt, departureFor({ ...trip, ...forecast }));
    const drive = isNearDeparture(departAt, clock.now())
      ? longerOf(forecast, await ask(origin, 'leavingNow'))
      : forecast;
    if (!signal.aborted) await onAnswer(drive, origin);
  }

  async function findMove(): Promise<Point | null> {
    if (trip.originKind !== 'current' || !lifecycle.isForeground()) return null;
    const { value: fix } = await attempt(log, 'location', () => locate(locator), Infinity);
    return movedOrigin(trip, fix?.point ?? null);
  }

  const move = findMove();
  const promptMove = await pTimeout(move, { milliseconds: FIX_WAIT_MS, message: false });
  await checkFrom(promptMove ?? routeOf(trip).origin);
  const lateMove = promptMove ? null : await move;
  if (lateMove) await checkFrom(lateMove);
}
