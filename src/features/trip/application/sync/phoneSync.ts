import isEqual from 'fast-deep-equal';

import { attempt } from '@/core/attempt';

import { refreshFrom } from '../../domain/lockedChecks';
import { hasFired } from '../../domain/notifications';
import type { Trip } from '../../domain/trip';
import { isRunning } from '../../domain/tripState';
import type { Dependencies } from '../dependencies';
import { createLiveActivitySync } from './liveActivitySync';
import { syncBackgroundLocation } from './locationSync';
import { syncNotification } from './notificationSync';

type Problem = 'off' | 'failed' | null;

export type SyncResult = {
  notification: Problem;
  liveActivity: Problem;
  backgroundLocation: Problem;
  isComplete: boolean;
};

/** Notes on the trip what iOS has accepted. */
type RecordOnTrip = (changes: (latest: Trip) => Partial<Trip>) => void;

type PhoneSync = (trip: Trip, record: RecordOnTrip) => Promise<SyncResult>;

function problemOf(isAllowed: boolean, hasWorked: boolean): Problem {
  if (!isAllowed) return 'off';
  return hasWorked ? null : 'failed';
}

/**
 * Makes the notifications, the Live Activity and the background work match a trip. It is safe to
 * repeat. The steps run side by side, each within its time limit, so none can hold up another.
 */
export function createPhoneSync({ services, settings }: Dependencies): PhoneSync {
  const { background, clock, liveActivity, log, notifier } = services;
  const syncLiveActivity = createLiveActivitySync(services);

  return async function syncPhone(trip, record) {
    const { preferences, wording } = settings.getState();
    const startedAt = clock.now();

    async function schedule(id: 'departure' | 'headsUp'): Promise<void> {
      const at = await syncNotification(services, id, trip, wording);
      record(({ notifyAt }) => ({ notifyAt: { ...notifyAt, [id]: at } }));
    }

    async function warn(): Promise<void> {
      const sentAt = await syncNotification(services, 'warning', trip, wording);
      if (!sentAt) return;
      record(({ warning }) =>
        warning && isEqual(warning, trip.warning) ? { warning: { ...warning, isSent: true } } : {},
      );
    }

    async function show(): Promise<void> {
      const activity = await syncLiveActivity(trip, wording);
      record(() => ({ activity }));
    }

    async function stayAwake(): Promise<void> {
      const staysAwake = await syncBackgroundLocation(
        services,
        trip,
        preferences.checksWhileLocked,
      );
      record(() => ({ staysAwake }));
    }

    const [permission, departure, activity, location, headsUp, warning, ...others] =
      await Promise.all([
        attempt(log, 'read notification permission', () => notifier.permission()),
        attempt(log, 'departure notification', () => schedule('departure')),
        attempt(log, 'Live Activity', show),
        attempt(log, 'background location', stayAwake),
        attempt(log, 'heads-up notification', () => schedule('headsUp')),
        attempt(log, 'warning notification', warn),
        attempt(log, 'background task', () => background.setRegistered(isRunning(trip))),
        attempt(log, 'background refresh', () => background.requestRefresh(refreshFrom(trip))),
      ]);

    const mayNotify = !permission.ok || permission.value === 'granted';
    // iOS drops a notification that is not allowed, so it must not later count as delivered.
    if (!mayNotify && !hasFired(trip.notifyAt.departure, startedAt)) {
      record(() => ({ notifyAt: { departure: null, headsUp: null } }));
    }
    // Without permission the notifications are bound to fail, and trying again would not help.
    const steps = [
      activity,
      location,
      ...others,
      ...(mayNotify ? [departure, headsUp, warning] : []),
    ];
    return {
      notification: problemOf(mayNotify, departure.ok),
      liveActivity: problemOf(liveActivity.isEnabled(), activity.ok),
      backgroundLocation: problemOf(preferences.checksWhileLocked, location.ok),
      isComplete: steps.every(({ ok }) => ok),
    };
  };
}
