import type { Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';

import { isWorthRenewing, mustStayUntouched } from '../../domain/cardLife';
import type { CardRecord, Trip } from '../../domain/trip';
import { isRunning, tripAt } from '../../domain/tripState';
import { cardContent } from './cardContent';

/** Makes the Lock Screen show this trip's card and no other. Safe to repeat. */
export function createCardMatcher({ clock, lifecycle, liveActivity }: Services) {
  let lastSent = '';

  function start(trip: Trip, wording: Wording): CardRecord {
    const content = cardContent(trip, wording);
    const id = liveActivity.start(content);
    lastSent = JSON.stringify(content);
    return { id, startedAt: clock.now(), departAt: trip.departAt };
  }

  async function update(card: CardRecord, trip: Trip, wording: Wording): Promise<CardRecord> {
    if (trip.state === 'active' && mustStayUntouched(card, trip.departAt, clock.now())) return card;
    const content = cardContent(trip, wording);
    if (JSON.stringify(content) === lastSent) return card;

    await liveActivity.update(card.id, content);
    lastSent = JSON.stringify(content);
    return { ...card, departAt: trip.departAt };
  }

  async function endAllBut(card: CardRecord | null): Promise<void> {
    const others = liveActivity.runningIds().filter((id) => id !== card?.id);
    await Promise.all(others.map((id) => liveActivity.end(id)));
  }

  function survivingCard(trip: Trip): CardRecord | null {
    const card = isRunning(trip) ? trip.activity : null;
    return card && liveActivity.runningIds().includes(card.id) ? card : null;
  }

  return async function matchCard(stored: Trip, wording: Wording): Promise<CardRecord | null> {
    const trip = tripAt(stored, clock.now());
    const card = survivingCard(trip);
    await endAllBut(card);

    const canStart =
      trip.state === 'active' && lifecycle.isForeground() && liveActivity.isEnabled();
    if (canStart && (!card || isWorthRenewing(card, trip.departAt, clock.now()))) {
      // The old card goes last, so that it stays if iOS refuses the new one.
      const renewed = start(trip, wording);
      await endAllBut(renewed);
      return renewed;
    }
    return card && update(card, trip, wording);
  };
}
