import type { Clock, Lifecycle } from '@/core/services/device';
import type { LiveActivity } from '@/core/services/liveActivity';
import { minutesBetween } from '@/core/time';

import type { Conditions } from './conditions';
import { without, type Activity, type Memory } from './memory';

const LIFE_MIN = 8 * 60;
const LINGER_MIN = 4 * 60;
const STALE_DELAY_MIN = 2;

/** Holds Live Activities as iOS does: started in the foreground, ended after 8 hours, gone after 12. */
export function createLockScreen(
  clock: Clock,
  lifecycle: Lifecycle,
  conditions: Conditions,
  memory: Memory,
) {
  const ageMin = (activity: Activity) => minutesBetween(activity.startedAt, clock.now());
  const hasEnded = (activity: Activity) => ageMin(activity) >= LIFE_MIN;
  const shown = () =>
    memory.activities.filter(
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
      const id = `card-${++memory.activityCount}`;
      memory.activities.push({ id, content, startedAt: clock.now(), updatedAt: clock.now() });
      return id;
    },

    async update(id, content) {
      const activity = memory.activities.find((started) => started.id === id);
      if (activity && !hasEnded(activity))
        Object.assign(activity, { content, updatedAt: clock.now() });
    },

    async end(id) {
      memory.activities = without(memory.activities, id);
    },
  };

  return {
    service,
    cards: () =>
      shown().map((activity) => ({ ...activity, showsLeaveNow: showsLeaveNow(activity) })),
  };
}
