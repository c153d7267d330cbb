import type { TFunction } from 'i18next';

import { requiredContext } from '../requiredContext';
import { timeOfDay, type TimeOfDay } from '../time';
import { directionOf, type Language } from './languages';

const RIGHT_TO_LEFT_MARK = '\u200F';

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** How the app speaks right now. Screens, notifications and the Live Activity share it. */
export function createWording(t: TFunction, language: Language, uses24HourClock: boolean) {
  const direction = directionOf(language);

  // The patterns are translated strings because Hermes's Intl is unreliable about the hour cycle.
  function clockFace({ hour, minute }: TimeOfDay): string {
    if (uses24HourClock)
      return t('time.clock24', { hour: twoDigits(hour), minute: twoDigits(minute) });
    return t(hour < 12 ? 'time.am' : 'time.pm', {
      hour: hour % 12 || 12,
      minute: twoDigits(minute),
    });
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
    time: (date: Date) => clockFace(timeOfDay(date)),
    duration: (minutes: number) => hoursAndMinutes('short', minutes),
    spokenDuration: (minutes: number) => hoursAndMinutes('spoken', minutes),
  };
}

export type Wording = ReturnType<typeof createWording>;

export const [WordingProvider, useWording] = requiredContext<Wording>('Wording');
