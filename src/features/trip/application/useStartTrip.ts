import { useServices } from '@/core/services';
import { usePlaces } from '@/features/places/application/placesStore';

import { editedTrip } from '../domain/edit';
import { newTrip } from '../domain/trip';
import { usePlannerStore } from './plannerStore';
import { useRunningTrip, useTrip } from './tripStore';
import type { Planning } from './usePlan';
import { useSubmitPlan, type Submission } from './useSubmitPlan';

/** Turns the plan into the running trip. */
export function useStartTrip(planning: Planning): Submission {
  const { newId } = useServices();
  const planner = usePlannerStore();
  const running = useRunningTrip();
  const start = useTrip((trips) => trips.start);
  const recordTripTo = usePlaces((places) => places.recordTripTo);

  return useSubmitPlan(planning, (draft, plan) => {
    if (plan.isLate) return;
    const { editing, discard, showCountdown } = planner.getState();
    const trip = newTrip(newId(), draft, plan, planning.bar.statuses);
    void start(running && editing?.id === running.id ? editedTrip(running, trip) : trip);
    discard();
    showCountdown();
    recordTripTo(draft.destination);
  });
}
