import { useServices } from '@/core/services';
import { usePlaces } from '@/features/places/application/placesStore';

import { editedTrip } from '../domain/edit';
import { canStart } from '../domain/plan';
import { newTrip } from '../domain/trip';
import { shownDraft, usePlanner, usePlannerStore } from './plannerStore';
import { useRunningTrip, useTrip } from './tripStore';
import type { Planning } from './usePlan';

/** Returns the function that turns the plan into the running trip. */
export function useStartTrip({ draft, plan, bar }: Planning): () => void {
  const { clock, newId } = useServices();
  const planner = usePlannerStore();
  const shown = usePlanner(shownDraft);
  const running = useRunningTrip();
  const start = useTrip((trips) => trips.start);
  const recordTripTo = usePlaces((places) => places.recordTripTo);

  return function startTrip() {
    // The draft goes at once, so the second half of a double tap finds none.
    if (shownDraft(planner.getState()) !== shown) return;
    if (plan.status !== 'ready' || !canStart(plan) || clock.now() >= plan.departAt) return;

    const { editing, discard, showCountdown } = planner.getState();
    const trip = newTrip(newId(), draft, plan, bar.statuses);
    void start(running && editing?.id === running.id ? editedTrip(running, trip) : trip);
    discard();
    showCountdown();
    recordTripTo(draft.destination);
  };
}
