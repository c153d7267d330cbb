import type { Wording } from '@/core/i18n/wording';
import type { AlertText } from '@/core/services/notifier';
import { wholeMinutes } from '@/core/time';
import { spotLabel } from '@/features/places/application/spotLabel';

import { HEADS_UP_MIN } from '../domain/headsUp';
import { firstDeparture, type Trip } from '../domain/trip';

export function destinationLabel(trip: Trip, { t }: Wording): string {
  return spotLabel({ kind: trip.destKind, name: trip.destLabel }, t);
}

/** "37 min drive" and "arrive by 09:00". */
export function driveFacts(trip: Trip, { t, time, duration }: Wording): string[] {
  return [
    t('drive.length', { duration: duration(wholeMinutes(trip.currentTravelSec)) }),
    t('trip.arriveBy', { time: time(trip.arriveAt) }),
  ];
}

export function warningAdvice(trip: Trip, { t, time }: Wording): string {
  return t('warning.advice', { time: time(trip.departAt), planned: time(firstDeparture(trip)) });
}

export function alertTexts(trip: Trip, wording: Wording) {
  const { t, dotted, duration } = wording;
  const alert = (title: string, ...facts: string[]): AlertText => ({
    title,
    body: dotted(destinationLabel(trip, wording), ...facts),
  });

  return {
    departure: alert(t('trip.leaveNow'), ...driveFacts(trip, wording)),
    headsUp: alert(
      t('trip.leaveInDuration', { duration: duration(HEADS_UP_MIN) }),
      t('trip.tapToCheck'),
    ),
    warning: alert(t('warning.title'), warningAdvice(trip, wording)),
  };
}
