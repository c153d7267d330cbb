import type { Clock, Lifecycle } from '@/core/services/device';
import type { LiveActivityContent, LiveActivity } from '@/core/services/liveActivity';
import { minutesBetween } from '@/core/time';

import type { Conditions } from './conditions';

const LIFE_MIN = 8 * 60;
const STALE_DELAY_MIN = 2;

type Card = { id: string; content: LiveActivityContent; startedAt: Date; updatedAt: Date };

/** Holds Live Activities under iOS's rules: started in the foreground, and gone after eight hours. */
export function createLockScreen(clock: Clock, lifecycle: Lifecycle, conditions: Conditions) {
  const started = new Map<string, Card>();
  let count = 0;

  const running = () =>
    [...started.values()].filter(
      (card) =>
        conditions.areActivitiesEnabled && minutesBetween(card.startedAt, clock.now()) < LIFE_MIN,
    );

  function showsLeaveNow({ content, updatedAt }: Card): boolean {
    const now = clock.now();
    const isStale =
      now.getTime() >= content.departAtMs && minutesBetween(updatedAt, now) >= STALE_DELAY_MIN;
    return content.isDue || isStale;
  }

  const service: LiveActivity = {
    isEnabled: () => conditions.areActivitiesEnabled,
    runningIds: () => running().map((card) => card.id),

    start(content) {
      if (!conditions.areActivitiesEnabled || !lifecycle.isForeground())
        throw new Error('The card was refused');
      const id = `card-${++count}`;
      started.set(id, { id, content, startedAt: clock.now(), updatedAt: clock.now() });
      return id;
    },

    async update(id, content) {
      const card = started.get(id);
      if (card) started.set(id, { ...card, content, updatedAt: clock.now() });
    },

    async end(id) {
      started.delete(id);
    },
  };

  return {
    service,
    cards: () => running().map((card) => ({ ...card, showsLeaveNow: showsLeaveNow(card) })),
  };
}
