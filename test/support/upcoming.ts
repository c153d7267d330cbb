import { fireEvent, screen } from '@testing-library/react-native';

import { aCommute, HOME, WORK } from './examples';
import { newPhone } from './phone';
import { openApp, turnWheel, wait } from './screens';

/** The tests begin on Thursday 7 January. */
export const onJanuary = (day, time) =>
  new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-08:00`);

export function openWithUpcoming(upcoming = [aCommute()], conditions = {}) {
  const allowed = { driveSec: 1800, notifications: 'granted', ...conditions };
  return openApp(newPhone(allowed, { places: [HOME, WORK], upcoming }));
}

/** By its circle, which comes before an upcoming trip of the same name. */
export async function planTo(place, time) {
  fireEvent.press(screen.getAllByRole('button', { name: place })[0]);
  await wait(1);
  await turnWheel(time);
}

/** As "Thu 07:35", soonest first. */
export function timesOf(notifications) {
  return notifications
    .map(({ at }) => at)
    .sort((a, b) => a - b)
    .map((at) => `${at.toDateString().slice(0, 3)} ${at.toTimeString().slice(0, 5)}`);
}

export const nextPending = (phone, count = 2) => timesOf(phone.alerts.pending()).slice(0, count);
