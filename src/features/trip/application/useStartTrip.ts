import { useServices } from '@/core/services';
import { usePlaces } from '@/features/places/application/placesStore';

import { canStart } from '../domain/plan';
import { newTrip } from '../domain/trip';
import { usePlannerStore } from './plannerStore';
import { useTrip } from './tripStore';
import type { Planning } from './usePlan';

/** Returns the function that turns the plan into the running trip. */
export function useStartTrip({ draft, plan, bar }: Planning): () => void {
  const { clock, newId } = useServices();
  const planner = usePlannerStore();
  const start = useTrip((trips) => trips.start);
  const recordTripTo = usePlaces((places) => places.recordTripTo);

  return function startTrip() {
    // The draft goes at once, so the second half of a double tap finds none.
    if (!planner.getState().draft) return;
    if (plan.status !== 'ready' || !canStart(plan) || clock.now() >= plan.departAt) return;

    void start(newTrip(newId(), draft, plan, bar.statuses));
    planner.getState().showCountdown();
    planner.getState().discard();
    recordTripTo(draft.destination);
  };
}
