import type { Clock, Lifecycle } from '@/core/services/device';
import type { LiveActivity, LiveActivityContent } from '@/core/services/liveActivity';
import { minutesBetween } from '@/core/time';

import type { Conditions } from './conditions';

const LIFE_MIN = 8 * 60;
const LINGER_MIN = 4 * 60;
const STALE_DELAY_MIN = 2;

export type Activity = {
  id: string;
  content: LiveActivityContent;
  startedAt: Date;
  updatedAt: Date;
};

/** Holds Live Activities as iOS does: started in the foreground, ended after 8 hours, gone after 12. */
export function createLockScreen(clock: Clock, lifecycle: Lifecycle, conditions: Conditions) {
  const started = new Map<string, Activity>();
  let count = 0;

  const ageMin = (activity: Activity) => minutesBetween(activity.startedAt, clock.now());
  const hasEnded = (activity: Activity) => ageMin(activity) >= LIFE_MIN;
  const shown = () =>
    [...started.values()].filter(
      (activity) => conditions.areActivitiesEnabled && ageMin(activity) < LIFE_MIN + LINGER_MIN,
    );

  function showsLeaveNow(activity: Activity): boolean {
    const { content, updatedAt } = activity;
    const now = clock.now();
    const isStale =
      now.getTime() >= content.departAtMs && minutesBetween(updatedAt, now) >= STALE_DELAY_MIN;
    return content.isDue || (isStale && !hasEnded(activity));
  }

  const service: LiveActivity = {
    isEnabled: () => conditions.areActivitiesEnabled,
    shownIds: () => shown().map(({ id }) => id),

    start(content) {
      if (!conditions.areActivitiesEnabled || !lifecycle.isForeground())
        throw new Error('The Live Activity was refused');
      const id = `card-${++count}`;
      started.set(id, { id, content, startedAt: clock.now(), updatedAt: clock.now() });
      return id;
    },

    async update(id, content) {
      const activity = started.get(id);
      if (activity && !hasEnded(activity))
        started.set(id, { ...activity, content, updatedAt: clock.now() });
    },

    async end(id) {
      started.delete(id);
    },
  };

  return {
    service,
    cards: () =>
      shown().map((activity) => ({ ...activity, showsLeaveNow: showsLeaveNow(activity) })),
  };
}
