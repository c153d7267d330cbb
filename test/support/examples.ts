import { foundSpot } from '@/features/places/domain/spot';
import { routeKeyOf } from '@/features/traffic/domain/route';
import { planOf } from '@/features/trip/domain/plan';
import { newTrip } from '@/features/trip/domain/trip';
import { DRIVER_POSITION, KNOWN_PLACES } from '@dev/standIns/places';

import { at } from './clock';

export const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

export const STATION = foundSpot(KNOWN_PLACES.station);
export const PIER = foundSpot(KNOWN_PLACES.pier);

export function aPlace(changes = {}) {
  const times = { createdAt: at('06:00'), lastUsedAt: at('06:00') };
  const where = { address: '615 S Flower St', lat: 34.0498, lon: -118.2584, timeZone: null };
  return { id: 'gym', kind: 'favourite', name: 'Gym', icon: null, ...where, ...times, ...changes };
}

export const GYM = aPlace();
export const HOME = aPlace({
  id: 'home',
  kind: 'home',
  name: '12 Elm St',
  address: '12 Elm St, Los Angeles',
  lat: 34.1,
  lon: -118.4,
});
export const WORK = aPlace({
  id: 'work',
  kind: 'work',
  name: '9 Oak Ave',
  address: '9 Oak Ave, Pasadena',
  lat: 34.15,
  lon: -118.14,
});

export const metresNorth = (point, metres) => ({ ...point, lat: point.lat + metres / 111_195 });

/** A 30-minute drive to the station, checked at 07:00. */
export function aDraft(arriveAt = at('09:00')) {
  const routeKey = routeKeyOf({ origin: DRIVER_POSITION, destination: STATION });
  const estimate = {
    routeKey,
    arriveAt,
    travelSec: 1800,
    basis: 'forecast',
    checkedAt: at('07:00'),
  };
  return {
    destination: STATION,
    origin: null,
    driverAt: DRIVER_POSITION,
    arriveAt,
    bufferMin: null,
    estimate,
  };
}

/** That drive, started: arrive by 09:00, a 10-minute buffer, leave at 08:20. */
export function aTrip(changes = {}) {
  const plan = planOf(aDraft(), { fixStatus: 'found', defaultBufferMin: 10, now: at('07:00') });
  return { ...newTrip('trip', aDraft(), plan, Array(20).fill('green')), ...changes };
}

/** From Home to Work by 09:00, Monday to Friday, with a 30-minute drive and a 10-minute buffer. */
export function aCommute(changes = {}) {
  const ends = { origin: HOME, destination: changes.destination ?? WORK };
  return {
    id: 'commute',
    ...ends,
    when: { time: { hour: 9, minute: 0 }, weekdays: [1, 2, 3, 4, 5] },
    bufferMin: 10,
    forecast: { routeKey: routeKeyOf(ends), travelSec: 1800, checkedAt: at('06:00') },
    doneDays: [],
    ...changes,
  };
}
