import type { Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';
import type { NotificationText } from '@/core/services/notifier';
import { isSameInstant } from '@/core/time';
import { spotLabel } from '@/features/places/application/spotLabel';

import { isReminderId, remindersFor, type Reminder } from '../domain/reminders';
import type { UpcomingTrip } from '../domain/upcomingTrip';

function textOf(
  { kind, at, occurrence }: Reminder,
  { t, dotted, time }: Wording,
): NotificationText {
  const { trip, arriveAt, departAt } = occurrence;
  const facts = [spotLabel(trip.destination, t), t('trip.arriveBy', { time: time(arriveAt, at) })];
  return kind === 'start'
    ? {
        title: `${t('plan.leaveAt')} ${time(departAt, at)}`,
        body: dotted(...facts, t('upcoming.tapToStart')),
      }
    : { title: t('upcoming.timeToLeave'), body: dotted(...facts, t('upcoming.notChecked')) };
}

/** Makes the pending reminders match the trips, and leaves alone any that are already right. */
export async function syncReminders(
  { clock, notifier }: Services,
  trips: UpcomingTrip[],
  wording: Wording,
): Promise<void> {
  const all = await notifier.pending();
  // The clock is read second, so that one which has just fired is not sent again.
  const now = clock.now();
  const pending = all.filter(({ id, at }) => isReminderId(id) && at > now);
  const wanted = remindersFor(
    trips,
    pending.map(({ id }) => id),
    now,
  );

  async function schedule(reminder: Reminder): Promise<void> {
    const { id, at, occurrence } = reminder;
    const text = textOf(reminder, wording);
    const old = pending.find((other) => other.id === id);
    if (old && isSameInstant(old.at, at) && old.title === text.title && old.body === text.body)
      return;
    const followsLocalTime = 'weekdays' in occurrence.trip.when;
    await notifier.schedule(id, at > now ? at : null, text, { followsLocalTime });
  }

  const unwanted = all.filter(
    ({ id }) => isReminderId(id) && !wanted.some((reminder) => reminder.id === id),
  );
  await Promise.all(unwanted.map(({ id }) => notifier.cancel(id)));
  await Promise.all(wanted.map(schedule));
}
