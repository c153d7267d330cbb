import pTimeout from 'p-timeout';

import type { Point } from '@/core/geo';
import { failureOf, type RouteFailure } from '@/core/services/routeService';
import {
  driveTimeKey,
  fetchDriveTime,
  type Arrival,
} from '@/features/traffic/application/driveTimeQuery';
import type { Traffic } from '@/features/traffic/application/traffic';

import type { Answer } from '../domain/recheck';
import { secondStartOf, destinationOf, startOf, type Trip } from '../domain/trip';

type Check = {
  arrivals: Arrival[];
  /** After this long, the answers that have come are used without waiting for one that hangs. */
  patienceMs: number;
  signal: AbortSignal;
  onAnswers(answers: Answer[], isComplete: boolean): Promise<void>;
};

/** Sends all the requests for a trip's drive time at once. Resolves to the first failure, if any. */
export async function checkTraffic(
  traffic: Traffic,
  trip: Trip,
  { arrivals, patienceMs, signal, onAnswers }: Check,
): Promise<RouteFailure | null> {
  const answers: Answer[] = [];

  async function ask(from: Point | null, arrival: Arrival): Promise<void> {
    const route = { origin: from ?? startOf(trip), destination: destinationOf(trip) };
    const drive = await traffic.queryClient.query({
      queryKey: ['recheck', from, arrival],
      queryFn: () => fetchDriveTime(traffic, route, arrival, signal),
    });
    // So that Edit opens on the latest answer.
    traffic.queryClient.setQueryData(driveTimeKey(route, arrival), drive);
    answers.push({ ...drive, from });
  }

  async function report(isComplete: boolean): Promise<void> {
    if (!signal.aborted && answers.length > 0) await onAnswers(answers, isComplete);
  }

  const driverAt = secondStartOf(trip);
  const origins = driverAt ? [driverAt, null] : [null];

  const requests = Promise.allSettled(
    origins.flatMap((from) => arrivals.map((arrival) => ask(from, arrival))),
  );
  await pTimeout(requests, { milliseconds: patienceMs, fallback: () => report(false) });
  const failed = (await requests).find((request) => request.status === 'rejected');
  await report(!failed);
  return failed ? failureOf(failed.reason) : null;
}
