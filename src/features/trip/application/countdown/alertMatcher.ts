import type { Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';
import type { AlertText, PendingAlert } from '@/core/services/notifier';
import { isSameInstant } from '@/core/time';

import { headsUpAt } from '../../domain/headsUp';
import type { Trip } from '../../domain/trip';
import { isRunning, tripAt } from '../../domain/tripState';
import { alertTexts } from '../tripText';

// One trip runs at a time, so the ids are fixed: no crash can leave a second alert behind.
const ALERT_IDS = ['departure', 'headsUp', 'warning'] as const;

type AlertId = (typeof ALERT_IDS)[number];

/** Makes the phone's notifications match the trip. Safe to repeat. */
export function createAlertMatcher({ clock, lifecycle, notifier, system }: Services) {
  let unscheduledTripId: string | null = null;

  async function cancel(...ids: AlertId[]): Promise<void> {
    await Promise.all(ids.map((id) => notifier.cancel(id)));
  }

  /** Rejects if the driver would not be told to leave. */
  async function matchDeparture(stored: Trip, wording: Wording): Promise<void> {
    const pending = await findPending('departure');
    // The clock is read second, so that an alert which has just fired is not taken for missing.
    const now = clock.now();
    const trip = tripAt(stored, now);
    const text = alertTexts(trip, wording).departure;

    if (!isRunning(trip)) return cancel('departure');

    const isDue = trip.state === 'due';
    // A due trip has had its alert, unless that is still waiting for a later time or never existed.
    const isUntold = pending ? pending.at > now : unscheduledTripId === trip.id;
    const isInPlace = isDue ? !isUntold : isSameAlert(pending, trip.departAt, text);
    if (isInPlace) return;

    try {
      await notifier.schedule('departure', isDue ? null : trip.departAt, text);
      unscheduledTripId = null;
    } catch (error) {
      if (!pending) unscheduledTripId = trip.id;
      throw error;
    }
  }

  async function matchHeadsUp(trip: Trip, wording: Wording): Promise<void> {
    if (trip.state !== 'active') return cancel('headsUp');
    const pending = await findPending('headsUp');
    const at = headsUpAt(trip, clock.now());
    const text = alertTexts(trip, wording).headsUp;

    if (at && !isSameAlert(pending, at, text)) await notifier.schedule('headsUp', at, text);
    if (!at && pending) await cancel('headsUp');
  }

  async function matchWarning(trip: Trip, wording: Wording): Promise<void> {
    if (trip.state !== 'active' || trip.warning === 'none') return cancel('warning');
    if (trip.warning === 'told') return;

    const text = alertTexts(trip, wording).warning;
    if (lifecycle.isForeground()) system.announce(wording.dotted(text.title, text.body));
    else await notifier.schedule('warning', null, text);
  }

  async function findPending(id: AlertId): Promise<PendingAlert | undefined> {
    return (await notifier.pending()).find((alert) => alert.id === id);
  }

  return { matchDeparture, matchHeadsUp, matchWarning, clearAll: () => cancel(...ALERT_IDS) };
}

function isSameAlert(pending: PendingAlert | undefined, at: Date, text: AlertText): boolean {
  return (
    !!pending &&
    isSameInstant(pending.at, at) &&
    pending.title === text.title &&
    pending.body === text.body
  );
}
