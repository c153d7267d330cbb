import { MINUTE_MS } from '@/core/time';

import { createStandInPhone } from '../standIns/phone';

const KEY = 'stand-in phone';
const ISO_DATE = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const reviveDates = (_key: string, value: unknown) =>
  typeof value === 'string' && ISO_DATE.test(value) ? new Date(value) : value;

/** A stand-in phone that keeps its clock, conditions, notifications and Live Activity across a reload. */
export function openStoredPhone() {
  const stored = JSON.parse(sessionStorage.getItem(KEY) ?? '{}', reviveDates);
  const phone = createStandInPhone(stored.conditions, stored.memory);
  let clockAheadMs: number = stored.clockAheadMs ?? 0;

  // `Date.now` itself moves, so that React Query's cache ages along with the app.
  const realNow = Date.now;
  Date.now = () => realNow() + clockAheadMs;
  phone.takeTimers();

  addEventListener('pagehide', () => {
    const { conditions, memory } = phone;
    sessionStorage.setItem(KEY, JSON.stringify({ clockAheadMs, conditions, memory }));
  });

  return { ...phone, moveClock: (minutes: number) => void (clockAheadMs += minutes * MINUTE_MS) };
}

export type PreviewPhone = ReturnType<typeof openStoredPhone>;
