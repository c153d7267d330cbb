import { passSeconds, wheelAt } from './clock';
import { STATION } from './examples';
import { newPhone } from './phone';

/** Drives the app as its screens do, without drawing them. */
export async function launch(phone) {
  const app = phone.launch();
  await passSeconds(1);
  return { phone, app, ...app.trips };
}

export function relaunch(phone) {
  phone.kill();
  phone.unlock();
  return launch(phone);
}

export async function openPlanner(phone = newPhone()) {
  const driver = await launch(phone);
  const leavePlanner = driver.planner.show();
  await passSeconds(0);
  return { ...driver, leavePlanner };
}

export function plan(planner, destination = STATION, arriveBy = '09:00') {
  planner.setDestination(destination);
  planner.turnWheel(wheelAt(arriveBy));
}

export async function plannedTrip(phone = newPhone(), arriveBy = '09:00') {
  const driver = await openPlanner(phone);
  plan(driver.planner, STATION, arriveBy);
  await passSeconds(4);
  return driver;
}

/** By default: a 30-minute drive to the station by 09:00, leaving at 08:20. */
export async function runningTrip(phone = newPhone({ driveSec: 1800 }), arriveBy = '09:00') {
  const driver = await plannedTrip(phone, arriveBy);
  await driver.start();
  driver.leavePlanner();
  await passSeconds(0);
  return driver;
}

/** iOS grants a background wake, and the map service now gives this drive time. */
export async function wakeTo(phone, driveSec) {
  phone.conditions.driveSec = driveSec;
  void phone.backgroundTask.run();
  await passSeconds(1);
}
