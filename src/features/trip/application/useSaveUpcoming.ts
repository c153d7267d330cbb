import { useServices } from '@/core/services';
import { usePlaceList } from '@/features/places/application/placesStore';
import { useUpcomingStore } from '@/features/upcoming/application/upcomingStore';
import { matchingOccurrence, type UpcomingTrip } from '@/features/upcoming/domain/upcomingTrip';

import { destinationOf } from '../domain/trip';
import { upcomingOfPlan } from '../domain/upcomingDraft';
import { usePlannerStore } from './plannerStore';
import { useRunningTrip } from './tripStore';
import type { Planning } from './usePlan';
import { useSubmitPlan, type Submission } from './useSubmitPlan';

/** Saves the plan as an upcoming trip, or over the one that is being edited. */
export function useSaveUpcoming(planning: Planning, onTooMany: () => void): Submission {
  const { newId } = useServices();
  const planner = usePlannerStore();
  const upcoming = useUpcomingStore();
  const places = usePlaceList();
  const running = useRunningTrip();

  /** A repeat keeps its skipped days, and needs no reminder for a trip that is counting down. */
  function doneDaysOf(repeat: UpcomingTrip): string[] {
    const earlier = upcoming.getState().trips.find(({ id }) => id === repeat.id)?.doneDays ?? [];
    const today = running && matchingOccurrence([repeat], destinationOf(running), running.arriveAt);
    return today ? [...earlier, today.day] : earlier;
  }

  return useSubmitPlan(planning, (draft, plan) => {
    const { editing, discard } = planner.getState();
    const id = editing?.occurrence?.trip.id ?? newId();
    const trip = { ...upcomingOfPlan(draft, plan, places), id, doneDays: [] };
    const isRepeat = draft.weekdays.length > 0;
    if (plan.isLate && !isRepeat) return;

    if (upcoming.getState().put(isRepeat ? { ...trip, doneDays: doneDaysOf(trip) } : trip))
      discard();
    else onTooMany();
  });
}
