import pTimeout from 'p-timeout';
import { shallow } from 'zustand/shallow';

import { keepRunning, repeatEvery, type Stop } from '@/core/keepRunning';
import { SECOND_MS } from '@/core/time';
import { RECOVERY_MS } from '@/features/traffic/data/requestBudget';
import { barFor } from '@/features/traffic/domain/bar';
import { routeKeyOf } from '@/features/traffic/domain/route';

import { needsCheckAtStart } from '../../domain/recheck';
import { routeOf, type Trip } from '../../domain/trip';
import { isRunning, nextChangeAt } from '../../domain/tripState';
import type { Dependencies } from '../dependencies';
import { createRechecker } from './rechecker';
import { createTripKeeper } from './tripKeeper';

// iOS may stop a background task after about 30 s.
const WAKE_LIMIT_MS = 24 * SECOND_MS;

/** Decides when a running trip is looked at again. None of it needs a mounted screen. */
export function createCountdown(dependencies: Dependencies) {
  const { services, settings, places, traffic } = dependencies;
  const { clock, lifecycle, notifier } = services;
  const keeper = createTripKeeper(dependencies);
  const { status: check, recheck, recheckIfMoved, abandon } = createRechecker(dependencies, keeper);
  const bar = traffic.newBarWatcher();

  function foregroundTrip(): Trip | null {
    const trip = keeper.saved.get();
    return trip && isRunning(trip) && lifecycle.isForeground() ? trip : null;
  }

  function catchUpAt(moment: Date): Stop {
    const msLeft = () => moment.getTime() - clock.now().getTime();
    // Timers and the clock drift apart, so a timer can fire a little early.
    let timer = setTimeout(function onTimer() {
      if (msLeft() > 0) timer = setTimeout(onTimer, msLeft());
      else void keeper.catchUp();
    }, msLeft());
    return () => clearTimeout(timer);
  }

  /** The card gets each finished bar, rather than an update for each part. */
  function keepFinishedBar(): void {
    const trip = foregroundTrip();
    const { statuses: levels, isSettled } = barFor(trip && routeOf(trip), bar.getState());
    if (isSettled && !shallow(levels, trip?.levels))
      void keeper.change((latest) => ({ ...latest, levels }));
  }

  function run(): void {
    const sources = [keeper.saved, check, settings.preferences, lifecycle];

    keepRunning(sources, () => {
      const trip = foregroundTrip();
      if (trip?.state !== 'active') return null;
      const chosenMs = settings.preferences.get().foregroundRecheckSec * SECOND_MS;
      const intervalMs = check.getState().failure ? RECOVERY_MS : chosenMs;
      return {
        key: `${trip.id} every ${intervalMs}`,
        start: () => repeatEvery(intervalMs, recheck),
      };
    });

    keepRunning(sources, () => {
      const trip = foregroundTrip();
      const moment = trip && nextChangeAt(trip);
      return moment && { key: moment.toISOString(), start: () => catchUpAt(moment) };
    });

    keepRunning(sources, () => {
      const trip = foregroundTrip();
      const route = trip && routeOf(trip);
      return route && { key: routeKeyOf(route), start: () => bar.watch(route, trip.arriveAt) };
    });

    bar.subscribe(keepFinishedBar);
    settings.wording.subscribe(keeper.catchUp);
    settings.alertPermission.subscribe(keeper.catchUp);
    places.whereabouts.subscribe(recheckIfMoved);
    notifier.onTap(recheck);
  }

  async function begin(trip: Trip): Promise<void> {
    abandon();
    await keeper.begin(trip);
    if (needsCheckAtStart(trip, clock.now())) void recheck();
    // Asked last, so that the trip is safe even if the driver leaves the prompt unanswered.
    await settings.alertPermission.request();
  }

  function end(state: 'departed' | 'cancelled'): Promise<void> {
    abandon();
    return keeper.end(state);
  }

  /** For a launch, a return or a wake. Whatever was asked before the suspension is out of date. */
  async function resume(): Promise<void> {
    abandon();
    await Promise.all([keeper.catchUp(), recheck()]);
  }

  function wake(): Promise<void> {
    return pTimeout(resume(), { milliseconds: WAKE_LIMIT_MS, fallback: abandon });
  }

  async function refresh(): Promise<void> {
    await recheck();
    if (!check.getState().failure) traffic.retryFailed('bar');
  }

  return {
    trip: keeper.saved,
    refusals: keeper.refusals,
    catchUp: keeper.catchUp,
    check,
    bar,
    run,
    begin,
    end,
    resume,
    wake,
    refresh,
  };
}
