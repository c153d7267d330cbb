export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DAY_MIN = 24 * 60;

export type TimeOfDay = { hour: number; minute: number };

export function addMinutes(date: Date, minutes: number): Date {
  return new Date(date.getTime() + minutes * MINUTE_MS);
}

export function minutesBetween(earlier: Date, later: Date): number {
  return (later.getTime() - earlier.getTime()) / MINUTE_MS;
}

export function floorToMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);
}

/** Rounds up: a drive is never shown, or planned, shorter than it is. */
export function wholeMinutes(seconds: number): number {
  return Math.ceil(seconds / 60);
}

export function earlierOf(a: Date, b: Date): Date {
  return a <= b ? a : b;
}

export function laterOf(a: Date, b: Date): Date {
  return a >= b ? a : b;
}

export function isSameInstant(a: Date, b: Date): boolean {
  return a.getTime() === b.getTime();
}

export function isSameDay(a: Date, b: Date): boolean {
  return a.toDateString() === b.toDateString();
}

/** The start of the calendar day that is this many days after the date's own. */
export function startOfDay(date: Date, daysLater = 0): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater);
}

export function isTomorrow(date: Date, now: Date): boolean {
  return isSameDay(date, startOfDay(now, 1));
}

export function timeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function utcTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

/** A date whose UTC fields read as a clock at this offset does. By default it is the phone's. */
export function clockReading(date: Date, utcOffsetMin = -date.getTimezoneOffset()): Date {
  return addMinutes(date, utcOffsetMin);
}

/**
 * The next moment that the phone's clock reads this time, counting the current minute.
 * Walking the minutes gets clock changes right: a repeated time is met twice, in order,
 * and a skipped one becomes the first minute after the gap.
 */
export function nextOccurrence({ hour, minute }: TimeOfDay, now: Date): Date {
  const start = floorToMinute(now);
  for (let elapsedMin = 0; elapsedMin < 2 * DAY_MIN; elapsedMin++) {
    const moment = addMinutes(start, elapsedMin);
    const skippedMin = addMinutes(moment, -1).getTimezoneOffset() - moment.getTimezoneOffset();
    const pastMin = (moment.getHours() - hour) * 60 + moment.getMinutes() - minute;
    if ((pastMin + DAY_MIN) % DAY_MIN <= Math.max(0, skippedMin)) return moment;
  }
  throw new RangeError(`${hour}:${minute} is not a time of day`);
}

/** The next moment at this time on one of these weekdays, where Sunday is 0. */
export function nextWeekly(time: TimeOfDay, weekdays: number[], now: Date): Date {
  for (let daysLater = 0; daysLater <= 7; daysLater++) {
    const day = startOfDay(now, daysLater);
    if (!weekdays.includes(day.getDay())) continue;
    const moment = onDay(day, time);
    if (moment >= floorToMinute(now)) return moment;
  }
  throw new RangeError(`${weekdays} has no weekday`);
}

function onDay(day: Date, time: TimeOfDay): Date {
  const moment = new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.hour, time.minute);
  const isSkipped = moment.getHours() !== time.hour || moment.getMinutes() !== time.minute;
  return isSkipped ? nextOccurrence(time, day) : moment;
}

/** Seven dates that run from the given weekday, for naming the days of the week. */
export function weekFrom(firstWeekday: number): Date[] {
  const aSunday = new Date(2001, 0, 7);
  return Array.from({ length: 7 }, (_, index) => startOfDay(aSunday, firstWeekday + index));
}
