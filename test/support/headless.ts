import { departureFor } from '@/features/traffic/domain/departure';

import { at, jumpTo, passSeconds } from './clock';
import { aTrip } from './examples';
import { newPhone } from './phone';

/** Launches the app with no screens. `trips` holds the trip store's actions. */
export async function launch(phone) {
  const app = phone.launch();
  await passSeconds(1);
  return { phone, app, trips: app.trip.getState() };
}

export function relaunch(phone) {
  phone.kill();
  phone.unlock();
  return launch(phone);
}

/** A trip to the station with a 10-minute buffer, estimated just now. */
export function tripBy(arriveAt = at('09:00'), travelSec = 1800) {
  return aTrip({
    id: `trip at ${Date.now()}`,
    arriveAt,
    departAt: departureFor({ arriveAt, travelSec, bufferMin: 10 }),
    initialTravelSec: travelSec,
    currentTravelSec: travelSec,
    shortestTravelSec: travelSec,
    lastCheckedAt: new Date(),
  });
}

/** By default: a 30-minute drive to the station by 09:00, leaving at 08:20. */
export async function runningTrip(trip = tripBy(), stored = {}) {
  const phone = newPhone({ driveSec: trip.currentTravelSec, location: 'granted' }, stored);
  const driver = await launch(phone);
  await driver.trips.start(trip);
  await passSeconds(0);
  return driver;
}

export async function lockedTrip(settings, trip = tripBy()) {
  const driver = await runningTrip(trip, { settings });
  driver.phone.lock();
  await passSeconds(0);
  return driver;
}

/** iOS grants a background wake, and the map service now gives this drive time. */
export async function wakeTo(phone, driveSec) {
  phone.conditions.driveSec = driveSec;
  void phone.backgroundTask.run();
  await passSeconds(1);
}

/** The phone stays locked until this moment, when the driver opens the app. */
export async function openAt(phone, moment) {
  phone.lock();
  await passSeconds(0);
  jumpTo(moment);
  phone.unlock();
  await passSeconds(5);
}

/** Puts the driver somewhere else, with this many minutes to drive from there. */
export function moveTo(phone, { lat, lon }, driveMin) {
  Object.assign(phone.conditions, { position: { lat, lon }, awaySec: driveMin * 60 });
}
