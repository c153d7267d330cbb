import type { Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';

import { hasFired, notificationsFor, type NotificationId } from '../../domain/notifications';
import type { Trip } from '../../domain/trip';
import { notificationText } from '../tripText';

/** Gives iOS one of the trip's notifications. Resolves to when it fires or fired, if it does. */
export async function syncNotification(
  { clock, lifecycle, notifier, system }: Services,
  id: NotificationId,
  trip: Trip,
  wording: Wording,
): Promise<Date | null> {
  const now = clock.now();
  const delivery = notificationsFor(trip, now)[id];

  if (delivery === 'none' || delivery === 'delivered') {
    if (delivery === 'none') await notifier.cancel(id);
    return id !== 'warning' && hasFired(trip.notifyAt[id], now) ? trip.notifyAt[id] : null;
  }

  const shownAt = delivery === 'now' ? now : delivery;
  const text = notificationText(id, trip, wording, shownAt);
  // In the app a warning is a banner, which VoiceOver speaks.
  if (id === 'warning' && lifecycle.isForeground()) {
    system.announce(wording.dotted(text.title, text.body));
  } else {
    await notifier.schedule(id, delivery === 'now' ? null : delivery, text);
  }
  return shownAt;
}
