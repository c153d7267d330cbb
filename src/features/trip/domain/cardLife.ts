import { isSameInstant, minutesBetween } from '@/core/time';

import type { CardRecord } from './trip';

const CARD_LIFE_MIN = 8 * 60;
const STALE_DELAY_MIN = 2;

/** iOS ends a Live Activity eight hours after it starts. */
export function lastsUntil(departAt: Date, startedAt: Date): boolean {
  return minutesBetween(startedAt, departAt) < CARD_LIFE_MIN;
}

export function isWorthRenewing(card: CardRecord, departAt: Date, now: Date): boolean {
  return !lastsUntil(departAt, card.startedAt) && lastsUntil(departAt, now);
}

/** A card turns stale no sooner than two minutes after an update, so one now would delay zero. */
export function mustStayUntouched(card: CardRecord, departAt: Date, now: Date): boolean {
  return minutesBetween(now, departAt) <= STALE_DELAY_MIN && isSameInstant(card.departAt, departAt);
}
