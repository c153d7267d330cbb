export const HOME_ZONE = 'America/Los_Angeles';

/** A time on the day of the tests, each of which begins at 07:00. */
export const at = (time) => new Date(`2027-01-07T${time}-08:00`);
export const tomorrowAt = (time) => new Date(`2027-01-08T${time}-08:00`);

export const passSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
export const passUntil = (moment) => jest.advanceTimersByTimeAsync(moment.getTime() - Date.now());

/** Moves the clock with no timer firing, as for a suspended app. */
export const jumpTo = (moment) => jest.setSystemTime(moment);

export function wheelAt(time) {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}
