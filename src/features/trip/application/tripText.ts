import type { Wording } from '@/core/i18n/wording';
import type { NotificationText } from '@/core/services/notifier';
import { spotLabel } from '@/features/places/application/spotLabel';

import { HEADS_UP_MIN } from '../domain/notifications';
import { firstDeparture, type Trip } from '../domain/trip';

export function destinationLabel(trip: Trip, { t }: Wording): string {
  return spotLabel({ kind: trip.destKind, name: trip.destLabel }, t);
}

export function arrivalLabel(trip: Trip, { t, time }: Wording): string {
  return t('trip.arriveBy', { time: time(trip.arriveAt) });
}

export function warningAdvice(trip: Trip, { t, time }: Wording): string {
  return t('warning.advice', { time: time(trip.departAt), planned: time(firstDeparture(trip)) });
}

export function notificationTexts(trip: Trip, wording: Wording) {
  const { t, dotted, duration, time } = wording;
  const notification = (title: string, ...facts: string[]): NotificationText => ({
    title,
    body: dotted(destinationLabel(trip, wording), ...facts),
  });

  return {
    departure: notification(
      t('trip.leaveNow'),
      `${t('plan.leaveAt')} ${time(trip.departAt)}`,
      arrivalLabel(trip, wording),
    ),
    headsUp: notification(
      t('trip.leaveInDuration', { duration: duration(HEADS_UP_MIN) }),
      t('trip.tapToCheck'),
    ),
    warning: notification(t('warning.title'), warningAdvice(trip, wording)),
  };
}
