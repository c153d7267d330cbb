import type { Point } from '@/core/geo';
import { minutesBetween } from '@/core/time';
import type { DirectionsApp } from '@/features/settings/domain/preferences';

import { destinationOf, startOf, type Trip } from './trip';

const LEAVING_WITHIN_MIN = 10;

/** A null origin starts from the phone's location. */
export type DirectionsEnds = { origin: Point | null; destination: Point };

const coordinates = ({ lat, lon }: Point) => `${lat.toFixed(6)},${lon.toFixed(6)}`;

export function directionsLink(
  app: DirectionsApp,
  { origin, destination }: DirectionsEnds,
): string {
  const to = coordinates(destination);
  const from = origin ? `&saddr=${coordinates(origin)}` : '';
  switch (app) {
    case 'apple':
      return `https://maps.apple.com/?daddr=${to}&dirflg=d${from}`;
    case 'google':
      return `comgooglemaps://?daddr=${to}&directionsmode=driving${from}`;
    case 'waze':
      // Waze always starts from the phone's location.
      return `waze://?ll=${to}&navigate=yes`;
  }
}

export function directionsEndsOf(trip: Trip): DirectionsEnds {
  const origin = trip.originKind === 'current' ? null : startOf(trip);
  return { origin, destination: destinationOf(trip) };
}

/** Earlier than this, a driver who opens directions is only looking at the route. */
export function directionsMeanLeaving(trip: Trip, now: Date): boolean {
  return trip.state === 'due' || minutesBetween(now, trip.departAt) <= LEAVING_WITHIN_MIN;
}
