import { isSamePlace, metresBetween, type Point } from '@/core/geo';
import type { Clock } from '@/core/services/device';
import { RouteError, type RouteService } from '@/core/services/routeService';
import { minutesBetween } from '@/core/time';

import type { Conditions } from './conditions';
import { DRIVER_POSITION, KNOWN_PLACES } from './places';
import { createRoads, segmentTime, roadLengthM } from './roads';

/** While planning, then on a trip's first re-check, then on all later ones. */
const PLANNED_SEC = 1800;
const JAMMED_SEC = 2200;
const EASED_SEC = 1900;

const LABELLED_WITHIN_M = 20_000;

type Kind = 'search' | 'reverse' | 'line' | 'forecast' | 'live' | 'current' | 'baseline';
type Request = {
  kind: Kind;
  at: Date;
  isRefused: boolean;
  query?: string;
  origin?: Point;
};

/** Gives fixed answers after a delay, refuses as MapKit is said to, and records every request. */
export function createStandInMapService(
  clock: Clock,
  conditions: Conditions,
  isTripRunning: () => boolean,
) {
  const roads = createRoads();
  const places = Object.values(KNOWN_PLACES);
  const requests: Request[] = [];
  const forecasts = new Map<string, number>();
  let lastForecastSec = PLANNED_SEC;

  const directions = () => requests.filter(({ kind }) => kind !== 'search' && kind !== 'reverse');

  async function answer<Answer>(
    asked: Pick<Request, 'kind' | 'query' | 'origin'>,
    reply: () => Answer,
  ) {
    const request: Request = { ...asked, at: clock.now(), isRefused: false };
    requests.push(request);
    const lastMinute = directions().filter(({ at }) => minutesBetween(at, request.at) < 1);
    request.isRefused =
      lastMinute.includes(request) && lastMinute.length > conditions.directionsPerMinute;
    const failure = request.isRefused ? 'rateLimited' : conditions.mapFailure;

    await new Promise((resolve) => setTimeout(resolve, conditions.mapDelayMs));
    if (failure) throw new RouteError(failure);
    return reply();
  }

  /** Asking again about the same arrival while a trip runs is a re-check. */
  function forecastSec({ lat, lon }: Point, arriveAt: Date): number {
    const key = `${lat},${lon} by ${arriveAt.getTime()}`;
    const previous = isTripRunning() ? forecasts.get(key) : undefined;
    if (previous === undefined) lastForecastSec = PLANNED_SEC;
    else lastForecastSec = previous === PLANNED_SEC ? JAMMED_SEC : EASED_SEC;
    forecasts.set(key, lastForecastSec);
    return conditions.driveSec ?? lastForecastSec;
  }

  const liveSec = () => conditions.liveSec ?? conditions.driveSec ?? lastForecastSec;

  const awaySec = (origin: Point) =>
    isSamePlace(origin, DRIVER_POSITION) ? null : conditions.awaySec;

  const service: RouteService = {
    search: (query) =>
      answer({ kind: 'search', query }, () =>
        places.filter(({ name, address }) =>
          `${name} ${address}`.toLowerCase().includes(query.toLowerCase()),
        ),
      ),

    reverse: (lat, lon) =>
      answer({ kind: 'reverse' }, () => {
        const distanceM = (place: Point) => metresBetween(place, { lat, lon });
        const [nearest] = places
          .filter((place) => distanceM(place) < LABELLED_WITHIN_M)
          .sort((a, b) => distanceM(a) - distanceM(b));
        return nearest ? { ...nearest, name: `Near ${nearest.name}` } : null;
      }),

    estimate: (origin, destination) =>
      answer({ kind: 'line', origin }, () => ({
        expectedTravelSec: PLANNED_SEC,
        distanceM: roadLengthM(origin, destination),
        polyline: roads.line(origin, destination),
        fetchedAt: clock.now(),
      })),

    travelTime(origin, destination, when) {
      const segment = roads.segmentBetween(origin, destination);
      if (!segment || 'arriveAt' in when) {
        return answer({ kind: 'arriveAt' in when ? 'forecast' : 'live', origin }, () => ({
          distanceM: roadLengthM(origin, destination),
          expectedTravelSec:
            awaySec(origin) ??
            ('arriveAt' in when ? forecastSec(destination, when.arriveAt) : liveSec()),
        }));
      }
      if (when.departAt > clock.now())
        return answer({ kind: 'baseline' }, () => segmentTime(1, segment.distanceM));
      const ratio = conditions.hasFailingPart ? segment.ratio : (segment.ratio ?? 1);
      return answer({ kind: 'current' }, () => segmentTime(ratio, segment.distanceM));
    },
  };

  return { service, requests, directions };
}
