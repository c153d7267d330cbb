import { createStore } from 'zustand';

import { barFor } from '@/features/traffic/domain/bar';

import { canStart, planOf } from '../domain/plan';
import { newTrip } from '../domain/trip';
import { createCountdown } from './countdown/createCountdown';
import type { Dependencies } from './dependencies';
import { createPlanner } from './planner/createPlanner';

export function createTrips(dependencies: Dependencies) {
  const { services, settings, places } = dependencies;
  const planner = createPlanner(dependencies);
  const countdown = createCountdown(dependencies);
  const isPlanningAnother = createStore(() => false);

  /** Turns the draft into the running trip. The draft goes at once, so a second tap finds none. */
  async function start(): Promise<void> {
    const draft = planner.draft.get();
    if (!draft) return;
    const plan = planOf(draft, {
      fixStatus: places.whereabouts.getState().status,
      defaultBufferMin: settings.preferences.get().defaultBufferMin,
      now: services.clock.now(),
    });
    if (plan.status !== 'ready' || !canStart(plan)) return;

    const levels = barFor(plan.route, planner.bar.getState()).statuses;
    const begun = countdown.begin(newTrip(services.newId(), draft, plan, levels));
    planner.discard();
    isPlanningAnother.setState(false);
    places.recordTripTo(draft.destination);
    await begun;
  }

  return { planner, countdown, isPlanningAnother, start };
}

export type Trips = ReturnType<typeof createTrips>;
