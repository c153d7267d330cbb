import type { Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';

import { isAlive, isWorthRenewing, mustStayUntouched } from '../../domain/liveActivityLife';
import type { LiveActivityRecord, Trip } from '../../domain/trip';
import { isRunning } from '../../domain/tripState';
import { liveActivityContent } from '../liveActivityContent';

type LiveActivitySync = (trip: Trip, wording: Wording) => Promise<LiveActivityRecord | null>;

/** Makes the Lock Screen show this trip's Live Activity and no other. */
export function createLiveActivitySync({
  clock,
  lifecycle,
  liveActivity,
}: Services): LiveActivitySync {
  let lastSent = '';

  async function endAllBut(keptId: string | undefined): Promise<void> {
    const others = liveActivity.shownIds().filter((id) => id !== keptId);
    await Promise.all(others.map((id) => liveActivity.end(id)));
  }

  function runningActivity(trip: Trip, now: Date): LiveActivityRecord | null {
    const { activity } = trip;
    if (!activity || !isRunning(trip) || !isAlive(activity.startedAt, now)) return null;
    return liveActivity.shownIds().includes(activity.id) ? activity : null;
  }

  return async function syncLiveActivity(trip, wording) {
    const now = clock.now();
    const { departAt } = trip;
    const content = liveActivityContent(trip, wording, now);
    const activity = runningActivity(trip, now);
    await endAllBut(activity?.id);

    const canStart = isRunning(trip) && lifecycle.isForeground() && liveActivity.isEnabled();
    if (canStart && (!activity || isWorthRenewing(activity, departAt, now))) {
      const id = liveActivity.start(content);
      lastSent = JSON.stringify(content);
      // The old one goes last, so that it stays if iOS refuses the new one.
      await endAllBut(id);
      return { id, startedAt: now, departAt };
    }

    if (!activity || JSON.stringify(content) === lastSent) return activity;
    if (trip.state === 'active' && mustStayUntouched(activity, departAt, now)) return activity;
    await liveActivity.update(activity.id, content);
    lastSent = JSON.stringify(content);
    return { ...activity, departAt };
  };
}
