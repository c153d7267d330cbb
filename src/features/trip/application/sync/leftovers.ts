import { attempt } from '@/core/attempt';
import type { Services } from '@/core/services';

import { NOTIFICATION_IDS } from '../../domain/notifications';

/**
 * The sync for when there is no trip. One that could not be read may still have its notification
 * and Live Activity, which are left for the driver to use or clear. Resolves to whether there are any.
 */
export async function syncWithoutTrip({
  backgroundLocation,
  liveActivity,
  log,
  notifier,
}: Services): Promise<boolean> {
  async function findLeftovers(): Promise<boolean> {
    const pending = await notifier.pending();
    return pending.some(({ id }) => id === 'departure') || liveActivity.shownIds().length > 0;
  }

  const [leftovers] = await Promise.all([
    attempt(log, 'find an unread trip', findLeftovers),
    attempt(log, 'background location', () => backgroundLocation.stop()),
  ]);
  return leftovers.value ?? false;
}

export async function removeLeftovers({
  background,
  liveActivity,
  log,
  notifier,
}: Services): Promise<void> {
  await attempt(log, 'clear an unread trip', () =>
    Promise.all([
      ...NOTIFICATION_IDS.map((id) => notifier.cancel(id)),
      ...liveActivity.shownIds().map((id) => liveActivity.end(id)),
      background.setRegistered(false),
    ]),
  );
}
