import pTimeout from 'p-timeout';

import type { LatLon, Point } from '../geo';
import { SECOND_MS } from '../time';

export const ANSWER_TIMEOUT_MS = 15 * SECOND_MS;

export type MapPlace = Point & { name: string; address: string; timeZone: string | null };

export type TravelTime = { expectedTravelSec: number; distanceM: number };
export type RouteEstimate = TravelTime & { polyline: LatLon[]; fetchedAt: Date };
export type When = { departAt: Date } | { arriveAt: Date };

/** Every call is one request to the map service, and rejects with a `RouteError`. */
export interface RouteService {
  search(query: string, near: Point | null): Promise<MapPlace[]>;
  reverse(lat: number, lon: number): Promise<MapPlace | null>;
  /** For the route's line. Its time assumes ideal conditions, so plan on `travelTime`. */
  estimate(origin: Point, destination: Point, arriveAt: Date): Promise<RouteEstimate>;
  travelTime(origin: Point, destination: Point, when: When): Promise<TravelTime>;
}

export type RouteFailure = 'noRoute' | 'rateLimited' | 'timeout' | 'unreachable' | 'unexpected';

export class RouteError extends Error {
  readonly code: RouteFailure;

  constructor(code: RouteFailure, options?: ErrorOptions) {
    super(`The map service failed: ${code}`, options);
    this.code = code;
  }
}

export function failureOf(error: unknown): RouteFailure {
  return error instanceof RouteError ? error.code : 'unexpected';
}

/** A throttled MapKit call may never answer. */
export function answeredInTime<Answer>(request: Promise<Answer>): Promise<Answer> {
  return pTimeout(request, { milliseconds: ANSWER_TIMEOUT_MS, message: new RouteError('timeout') });
}
