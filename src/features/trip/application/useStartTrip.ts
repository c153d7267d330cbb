import { isSamePlace } from '@/core/geo';
import { useServices } from '@/core/services';
import { isSameDay, timeOfDay } from '@/core/time';
import { usePlaces } from '@/features/places/application/placesStore';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { useUpcoming } from '@/features/upcoming/application/upcomingStore';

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
  const markDone = useUpcoming((upcoming) => upcoming.markDone);
  const { defaultBufferMin } = usePreferences();
  const running = useRunningTrip();
  const start = useTrip((trips) => trips.start);
  const recordTripTo = usePlaces((places) => places.recordTripTo);

  return useSubmitPlan(planning, (draft, plan) => {
    if (plan.isLate) return;
    const { editing, discard, showCountdown } = planner.getState();
    const trip = newTrip(newId(), draft, plan, planning.bar.statuses);
    const keepsStartPoint = running && editing?.tripId === running.id && !draft.setByHand.origin;
    void start(keepsStartPoint ? editedTrip(running, trip) : trip);
    discard();
    showCountdown();

    const { destination, arriveAt } = draft;
    const bufferMin = plan.bufferMin === defaultBufferMin ? null : plan.bufferMin;
    recordTripTo(destination, { time: timeOfDay(arriveAt), bufferMin });

    // An upcoming trip that was opened and started at another time that day needs no reminder.
    const opened = editing?.occurrence;
    if (
      opened &&
      isSameDay(opened.arriveAt, arriveAt) &&
      isSamePlace(opened.trip.destination, destination)
    ) {
      void markDone(opened);
    }
  });
}
