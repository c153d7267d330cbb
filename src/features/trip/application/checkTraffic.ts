import pTimeout from 'p-timeout';

import type { Point } from '@/core/geo';
import { failureOf, type RouteFailure } from '@/core/services/routeService';
import { SECOND_MS } from '@/core/time';
import { fetchDriveTime, type Arrival } from '@/features/traffic/application/driveTimeQuery';
import type { Traffic } from '@/features/traffic/application/traffic';

import { needsLiveTraffic, type Answer } from '../domain/recheck';
import { awayFromStart, destinationOf, startOf, type Trip } from '../domain/trip';

// After this long, the answers that have come are used without waiting for a request that hangs.
const PATIENCE_MS = 2 * SECOND_MS;

/** Sends all the requests for a trip's drive time at once. Resolves to the first failure, if any. */
export async function checkTraffic(
  traffic: Traffic,
  trip: Trip,
  signal: AbortSignal,
  onAnswers: (answers: Answer[], isComplete: boolean) => Promise<void>,
): Promise<RouteFailure | null> {
  const answers: Answer[] = [];

  async function ask(from: Point | null, arrival: Arrival): Promise<void> {
    const route = { origin: from ?? startOf(trip), destination: destinationOf(trip) };
    const drive = await traffic.queryClient.query({
      queryKey: ['recheck', from, arrival],
      queryFn: () => fetchDriveTime(traffic, route, arrival, signal),
    });
    answers.push({ ...drive, from });
  }

  async function report(isComplete: boolean): Promise<void> {
    if (!signal.aborted && answers.length > 0) await onAnswers(answers, isComplete);
  }

  const driverAt = awayFromStart(trip);
  const origins = driverAt ? [driverAt, null] : [null];
  const arrivals: Arrival[] = [trip.arriveAt];
  if (needsLiveTraffic(trip, traffic.clock.now())) arrivals.push('leavingNow');

  const requests = Promise.allSettled(
    origins.flatMap((from) => arrivals.map((arrival) => ask(from, arrival))),
  );
  await pTimeout(requests, { milliseconds: PATIENCE_MS, fallback: () => report(false) });
  const failed = (await requests).find((request) => request.status === 'rejected');
  await report(!failed);
  return failed ? failureOf(failed.reason) : null;
}
