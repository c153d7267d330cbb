import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';

/** Words a moment for a destination that may keep another clock than the phone. */
export function useDestinationClock(timeZone: string | null, now: Date) {
  const { clock } = useServices();
  const { t, time } = useWording();

  /** Null when the two clocks agree. */
  function timeThere(date: Date): string | null {
    const offsetMin = timeZone ? clock.utcOffsetMin(timeZone, date) : null;
    const isOtherClock = offsetMin !== null && offsetMin !== -date.getTimezoneOffset();
    return isOtherClock ? time(date, now, offsetMin) : null;
  }

  function timeHereAndThere(date: Date): string {
    const there = timeThere(date);
    return there ? t('time.andThere', { time: time(date, now), there }) : time(date, now);
  }

  return { timeThere, timeHereAndThere };
}
