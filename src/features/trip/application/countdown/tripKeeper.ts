import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import { SECOND_MS } from '@/core/time';

import { createSavedTrip } from '../../data/savedTrip';
import type { Trip } from '../../domain/trip';
import { isRunning, tripAt } from '../../domain/tripState';
import type { Dependencies } from '../dependencies';
import { createAlertMatcher } from './alertMatcher';
import { createCardMatcher } from './cardMatcher';

// A card that hangs must not hold up the next change to the alert.
const CARD_TIMEOUT_MS = 5 * SECOND_MS;

/** What iOS would not do for the trip. */
type Refusals = { alert: boolean; card: 'off' | 'failed' | null };

/**
 * The one road for every change to a trip: save it, then make the notifications, the Live Activity
 * and the background task match it. Matching works from the saved trip alone, so a crash halfway
 * heals at the next launch.
 */
export function createTripKeeper({ services, settings }: Dependencies) {
  const { background, clock, liveActivity, storage } = services;
  const saved = createSavedTrip(storage);
  const refusals = createStore<Refusals>(() => ({ alert: false, card: null }));
  const alerts = createAlertMatcher(services);
  const matchCard = createCardMatcher(services);
  const oneAtATime = new PQueue({ concurrency: 1 });

  async function showCard(trip: Trip): Promise<void> {
    const activity = await matchCard(trip, settings.wording.getState());
    const latest = saved.get();
    if (latest?.id === trip.id && latest.activity !== activity)
      await saved.save({ ...latest, activity });
  }

  async function tellWarning(trip: Trip): Promise<void> {
    await alerts.matchWarning(trip, settings.wording.getState());
    const latest = saved.get();
    const isSameWarning =
      latest?.warning === 'untold' && latest.warnedTravelSec === trip.warnedTravelSec;
    if (isSameWarning) await saved.save({ ...latest, warning: 'told' });
  }

  async function matchPhone(): Promise<void> {
    const trip = saved.get();
    // A trip that could not be read may still have its alert pending, which is better left to fire.
    if (!trip) return;

    // Each stands alone: one failing never stops another, and the next change tries it again.
    const [alert, card] = await Promise.allSettled([
      alerts.matchDeparture(trip, settings.wording.getState()),
      pTimeout(showCard(trip), { milliseconds: CARD_TIMEOUT_MS }),
      alerts.matchHeadsUp(trip, settings.wording.getState()),
      tellWarning(trip),
      background.setRegistered(isRunning(trip)),
    ]);
    const cardFailure = card.status === 'rejected' ? 'failed' : null;
    refusals.setState({
      alert: alert.status === 'rejected',
      card: liveActivity.isEnabled() ? cardFailure : 'off',
    });
  }

  /** Applies a rule to the trip as it stands at this moment. */
  async function change(rule: (trip: Trip) => Trip): Promise<void> {
    const stored = saved.get();
    const next = stored && rule(tripAt(stored, clock.now()));
    if (next !== stored) await saved.save(next);
    await oneAtATime.add(matchPhone);
  }

  /** Replaces any earlier trip, along with the alerts that it has already delivered. */
  async function begin(trip: Trip): Promise<void> {
    await saved.save(trip);
    await oneAtATime.add(() => alerts.clearAll().then(matchPhone, matchPhone));
  }

  function end(state: 'departed' | 'cancelled'): Promise<void> {
    return change((trip) => (isRunning(trip) ? { ...trip, state } : trip));
  }

  /** Catches up with the clock, the language and the permissions. */
  const catchUp = () => change((trip) => trip);

  return { saved, refusals, change, begin, end, catchUp };
}

export type TripKeeper = ReturnType<typeof createTripKeeper>;
