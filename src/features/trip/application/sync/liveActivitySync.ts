import type { Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';

import { isWorthRenewing, mustStayUntouched } from '../../domain/liveActivityLife';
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
    const others = liveActivity.runningIds().filter((id) => id !== keptId);
    await Promise.all(others.map((id) => liveActivity.end(id)));
  }

  function runningActivity(trip: Trip): LiveActivityRecord | null {
    const activity = isRunning(trip) ? trip.activity : null;
    return activity && liveActivity.runningIds().includes(activity.id) ? activity : null;
  }

  return async function syncLiveActivity(trip, wording) {
    const now = clock.now();
    const { departAt } = trip;
    const content = liveActivityContent(trip, wording);
    const activity = runningActivity(trip);

    const canStart =
      trip.state === 'active' && lifecycle.isForeground() && liveActivity.isEnabled();
    if (canStart && (!activity || isWorthRenewing(activity, departAt, now))) {
      // Strays go first, and this trip's own goes last, so that it stays if iOS refuses a new one.
      await endAllBut(activity?.id);
      const id = liveActivity.start(content);
      lastSent = JSON.stringify(content);
      await endAllBut(id);
      return { id, startedAt: now, departAt };
    }

    await endAllBut(activity?.id);
    if (!activity || JSON.stringify(content) === lastSent) return activity;
    if (trip.state === 'active' && mustStayUntouched(activity, departAt, now)) return activity;
    await liveActivity.update(activity.id, content);
    lastSent = JSON.stringify(content);
    return { ...activity, departAt };
  };
}
