import type { TFunction } from 'i18next';

import { requiredContext } from '../requiredContext';
import { clockReading, DAY_MS, isSameDay, isTomorrow, utcTimeOfDay, type TimeOfDay } from '../time';
import { directionOf, type Language } from './languages';

const RIGHT_TO_LEFT_MARK = '\u200F';

const ARABIC_DIGITS = '\u0660\u0661\u0662\u0663\u0664\u0665\u0666\u0667\u0668\u0669';

const DAY_STYLES = {
  weekday: { weekday: 'short' },
  fullWeekday: { weekday: 'long' },
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

type DayStyle = keyof typeof DAY_STYLES;

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const dayNumber = (reading: Date) => Math.floor(reading.getTime() / DAY_MS);

/** How the app speaks right now. Screens, notifications and the Live Activity share it. */
export function createWording(
  t: TFunction,
  language: Language,
  uses24HourClock: boolean,
  regionCode: string | null = null,
) {
  const direction = directionOf(language);
  // The region decides whether the day or the month comes first.
  const dateLocale = regionCode && !language.includes('-') ? `${language}-${regionCode}` : language;
  const dayFormats: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};

  function dayOf(reading: Date, style: DayStyle): string {
    dayFormats[style] ??= new Intl.DateTimeFormat(`${dateLocale}-u-ca-gregory-nu-latn`, {
      ...DAY_STYLES[style],
      timeZone: 'UTC',
    });
    // Hermes ignores `nu-latn`, so Arabic can still come with its own digits.
    return dayFormats[style]
      .format(reading)
      .replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)));
  }

  // The patterns are translated strings because Hermes's Intl is unreliable about the hour cycle.
  function clockFace({ hour, minute }: TimeOfDay): string {
    if (uses24HourClock)
      return t('time.clock24', { hour: twoDigits(hour), minute: twoDigits(minute) });
    return t(hour < 12 ? 'time.am' : 'time.pm', {
      hour: hour % 12 || 12,
      minute: twoDigits(minute),
    });
  }

  /** A time, with its day unless that is the day of `today`. An offset gives another zone's clock. */
  function time(date: Date, today = date, utcOffsetMin?: number): string {
    const reading = clockReading(date, utcOffsetMin);
    const daysAway = Math.abs(dayNumber(reading) - dayNumber(clockReading(today)));
    const face = clockFace(utcTimeOfDay(reading));
    if (daysAway === 0) return face;
    const day = dayOf(reading, daysAway < 7 ? 'weekday' : 'date');
    return t('time.onDay', { day, time: face });
  }

  const day = (date: Date, style: DayStyle) => dayOf(clockReading(date), style);

  function dayFromNow(date: Date, now: Date, style: DayStyle): string {
    if (isSameDay(date, now)) return t('time.today');
    return isTomorrow(date, now) ? t('time.tomorrow') : day(date, style);
  }

  function hoursAndMinutes(style: 'short' | 'spoken', totalMin: number): string {
    const hours = t(`time.${style}.hours`, { count: Math.floor(totalMin / 60) });
    const minutes = t(`time.${style}.minutes`, { count: totalMin % 60 });
    if (totalMin < 60) return minutes;
    return totalMin % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  /** Joins facts with dots. The mark stops a Latin name from turning a Hebrew line around. */
  function dotted(...facts: string[]): string {
    const mark = direction === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
    return facts.map((fact) => mark + fact).join(' · ');
  }

  return {
    t,
    language,
    direction,
    uses24HourClock,
    clockFace,
    dotted,
    /** Keeps a Latin address in its own order inside a Hebrew or Arabic line. */
    isolated: (text: string) => (direction === 'rtl' ? `\u2068${text}\u2069` : text),
    time,
    day,
    dayFromNow,
    duration: (minutes: number) => hoursAndMinutes('short', minutes),
    spokenDuration: (minutes: number) => hoursAndMinutes('spoken', minutes),
  };
}

export type Wording = ReturnType<typeof createWording>;

export const [WordingProvider, useWording] = requiredContext<Wording>('Wording');
