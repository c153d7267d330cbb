import { attempt } from '@/core/attempt';
import type { Services } from '@/core/services';
import { SECOND_MS } from '@/core/time';
import {
  cachedDriveTimes,
  driveTimeKey,
  fetchDriveTime,
  type Arrival,
} from '@/features/traffic/application/driveTimeQuery';
import type { Traffic } from '@/features/traffic/application/traffic';
import { isStale, type DriveTime } from '@/features/traffic/domain/driveTime';
import { routeKeyOf } from '@/features/traffic/domain/route';

import type { Draft, DraftEstimate } from '../domain/draft';
import { bestEstimate, leavesSoon } from '../domain/estimate';
import type { ReadyPlan } from '../domain/plan';

const WAIT_MS = 2 * SECOND_MS;

/** Asks for whatever the plan's estimate lacks, and resolves within 2 s to the best that there is. */
export async function exactEstimate(
  { clock, lifecycle, log }: Services,
  traffic: Traffic,
  { arriveAt, estimate: kept }: Draft,
  { route, bufferMin }: ReadyPlan,
): Promise<DraftEstimate | null> {
  const { queryClient } = traffic;
  const requests = new AbortController();
  const journey = { routeKey: routeKeyOf(route), arriveAt, bufferMin, now: clock.now() };

  async function ensure(arrival: Arrival): Promise<DriveTime> {
    const cached = queryClient.getQueryData<DriveTime>(driveTimeKey(route, arrival));
    if (cached && !isStale(cached.checkedAt, clock.now())) return cached;
    const drive = await fetchDriveTime(traffic, route, arrival, requests.signal);
    queryClient.setQueryData(driveTimeKey(route, arrival), drive);
    return drive;
  }

  async function ask(): Promise<void> {
    if (leavesSoon(journey, await ensure(arriveAt))) await ensure('leavingNow');
  }

  // A suspended app gets no answer, so a driver who locks the phone must not be kept waiting.
  let stopListening = () => {};
  const appLeft = new Promise<void>((resolve) => (stopListening = lifecycle.subscribe(resolve)));
  await attempt(log, 'exact estimate', () => Promise.race([ask(), appLeft]), WAIT_MS);
  stopListening();
  requests.abort();
  return bestEstimate(journey, cachedDriveTimes(queryClient, route), kept);
}
