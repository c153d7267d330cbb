import { useServices } from '@/core/services';
import { isSameDay, timeOfDay } from '@/core/time';
import { usePlaces } from '@/features/places/application/placesStore';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { useUpcomingStore } from '@/features/upcoming/application/upcomingStore';
import { matchingOccurrence } from '@/features/upcoming/domain/upcomingTrip';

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
  const upcoming = useUpcomingStore();
  const { defaultBufferMin } = usePreferences();
  const running = useRunningTrip();
  const start = useTrip((trips) => trips.start);
  const recordTripTo = usePlaces((places) => places.recordTripTo);

  return useSubmitPlan(planning, (draft, plan) => {
    if (plan.isLate) return;
    const { editing, discard, showCountdown } = planner.getState();
    const trip = newTrip(newId(), draft, plan, planning.bar.statuses);
    void start(running && editing?.tripId === running.id ? editedTrip(running, trip) : trip);
    discard();
    showCountdown();

    const { destination, arriveAt } = draft;
    const bufferMin = plan.bufferMin === defaultBufferMin ? null : plan.bufferMin;
    recordTripTo(destination, { time: timeOfDay(arriveAt), bufferMin });

    const { trips, markDone } = upcoming.getState();
    const opened = editing?.occurrence;
    const occurrence =
      opened && isSameDay(opened.arriveAt, arriveAt)
        ? opened
        : matchingOccurrence(trips, destination, arriveAt);
    if (occurrence) void markDone(occurrence);
  });
}
