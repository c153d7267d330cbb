import type { Wording } from '@/core/i18n/wording';
import type { NotificationText } from '@/core/services/notifier';
import { minutesBetween } from '@/core/time';
import { spotLabel } from '@/features/places/application/spotLabel';

import { arrivalLeavingNow } from '@/features/traffic/domain/departure';
import type { NotificationId } from '../domain/notifications';
import { destinationOf, type Trip, type Warning } from '../domain/trip';
import { departureBefore } from '../domain/warning';

const WARNING_TITLES = {
  traffic: 'warning.title',
  farther: 'warning.farther',
  cleared: 'warning.cleared',
} as const;

export function destinationLabel(trip: Trip, { t }: Wording): string {
  return spotLabel(destinationOf(trip), t);
}

export function arrivalLabel(trip: Trip, { t, time }: Wording, now: Date): string {
  return t('trip.arriveBy', { time: time(trip.arriveAt, now) });
}

export function departureLabel(trip: Trip, { t, time }: Wording, now: Date): string {
  return `${t('plan.leaveAt')} ${time(trip.departAt, now)}`;
}

export function warningText(warning: Warning, trip: Trip, wording: Wording, now: Date) {
  const { t, time } = wording;
  const planned = time(departureBefore(warning, trip), now);
  const change = t('warning.advice', { time: time(trip.departAt, now), planned });
  return {
    title: t(WARNING_TITLES[warning.reason]),
    help: warning.reason === 'cleared' ? departureLabel(trip, wording, now) : change,
  };
}

/** Why a re-check made the trip due before its countdown reached zero, if one did. */
export function dueReason({ warning, dueAt, departAt }: Trip, { t }: Wording): string | null {
  return warning && dueAt && dueAt > departAt ? t(WARNING_TITLES[warning.reason]) : null;
}

/** Worded for the moment at which it is shown. */
export function notificationText(
  id: NotificationId,
  trip: Trip,
  wording: Wording,
  shownAt: Date,
): NotificationText {
  const { t, dotted, duration, time } = wording;
  const text = (title: string, ...facts: string[]) => ({
    title,
    body: dotted(destinationLabel(trip, wording), ...facts),
  });

  if (id === 'warning' && trip.warning) {
    const { title, help } = warningText(trip.warning, trip, wording, shownAt);
    return text(title, help);
  }
  if (id === 'headsUp') {
    const minutesLeft = Math.round(minutesBetween(shownAt, trip.departAt));
    return text(
      t('trip.leaveInDuration', { duration: duration(minutesLeft) }),
      t('trip.tapToCheck'),
    );
  }
  if (shownAt <= trip.departAt) {
    const facts = [departureLabel(trip, wording, shownAt), arrivalLabel(trip, wording, shownAt)];
    return text(t('trip.leaveNow'), ...facts);
  }
  const reason = dueReason(trip, wording);
  const arrival = time(arrivalLeavingNow(trip.currentTravelSec, shownAt), shownAt);
  return text(
    t('trip.leaveNow'),
    ...(reason ? [reason] : []),
    t('trip.arriving', { time: arrival }),
  );
}
