import type { Wording } from '@/core/i18n/wording';
import type { AlertText } from '@/core/services/notifier';
import { spotLabel } from '@/features/places/application/spotLabel';

import { HEADS_UP_MIN } from '../domain/headsUp';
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

export function alertTexts(trip: Trip, wording: Wording) {
  const { t, dotted, duration, time } = wording;
  const alert = (title: string, ...facts: string[]): AlertText => ({
    title,
    body: dotted(destinationLabel(trip, wording), ...facts),
  });

  return {
    departure: alert(
      t('trip.leaveNow'),
      `${t('plan.leaveAt')} ${time(trip.departAt)}`,
      arrivalLabel(trip, wording),
    ),
    headsUp: alert(
      t('trip.leaveInDuration', { duration: duration(HEADS_UP_MIN) }),
      t('trip.tapToCheck'),
    ),
    warning: alert(t('warning.title'), warningAdvice(trip, wording)),
  };
}
