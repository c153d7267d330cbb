import { queryOptions } from '@tanstack/react-query';

import type { Services } from '@/core/services';
import type { When } from '@/core/services/routeService';
import { minutesBetween } from '@/core/time';

import type { RequestBudget } from '../data/requestBudget';
import { isNearDeparture, longerOf, type DriveTime } from '../domain/driveTime';
import { routeKeyOf, type RouteEnds } from '../domain/route';

const REUSE_LIVE_MIN = 1;

type Question = {
  /** Planning reuses a live time for a minute, so that a turn of the wheel costs one request. */
  purpose: 'planning' | 'recheck';
  route: RouteEnds;
  arriveAt: Date;
  /** When the driver would leave if the drive took this long. */
  departureAfter(travelSec: number): Date;
  /** Called when the minute's requests are used up, and the answer must wait. */
  onWait?(): void;
};

export function createDriveTimeQuery({ clock, routes }: Services, budget: RequestBudget) {
  let lastLive: { routeKey: string; time: DriveTime } | undefined;

  async function ask(
    { route, onWait }: Question,
    when: When,
    signal: AbortSignal,
  ): Promise<DriveTime> {
    if (budget.isSpent()) onWait?.();
    const answer = await budget.driveTime(signal, () =>
      routes.travelTime(route.origin, route.destination, when),
    );
    const basis = 'arriveAt' in when ? 'forecast' : 'live';
    return { travelSec: answer.expectedTravelSec, basis, checkedAt: clock.now() };
  }

  async function leavingNow(question: Question, signal: AbortSignal) {
    const { purpose, route } = question;
    const routeKey = routeKeyOf(route);
    const earlier =
      purpose === 'planning' && lastLive?.routeKey === routeKey ? lastLive.time : null;
    if (earlier && minutesBetween(earlier.checkedAt, clock.now()) < REUSE_LIVE_MIN) return earlier;

    const time = await ask(question, { departAt: clock.now() }, signal);
    lastLive = { routeKey, time };
    return time;
  }

  return function driveTimeQuery(question: Question) {
    const { purpose, route, arriveAt, departureAfter } = question;
    return queryOptions({
      queryKey: [purpose, routeKeyOf(route), arriveAt],
      queryFn: async ({ signal }) => {
        const forecast = await ask(question, { arriveAt }, signal);
        if (!isNearDeparture(departureAfter(forecast.travelSec), clock.now())) return forecast;
        return longerOf(forecast, await leavingNow(question, signal));
      },
    });
  };
}
