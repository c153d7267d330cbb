import { useServices } from '@/core/services';
import { usePlaceList } from '@/features/places/application/placesStore';
import { driveTimeKey } from '@/features/traffic/application/driveTimeQuery';
import { useTraffic } from '@/features/traffic/application/traffic';
import type { DriveTime } from '@/features/traffic/domain/driveTime';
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
  const { queryClient } = useTraffic();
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
    const isRepeat = draft.weekdays.length > 0;
    if (plan.isLate && !isRepeat) return;

    const { editing, discard } = planner.getState();
    const id = editing?.occurrence?.trip.id ?? newId();
    // Today's live traffic says nothing of a repeat's other days.
    const forecast = queryClient.getQueryData<DriveTime>(driveTimeKey(plan.route, draft.arriveAt));
    const drive = isRepeat && forecast ? forecast : plan.drive;
    const origin = draft.origin ?? editing?.savedOrigin ?? null;
    const trip = {
      ...upcomingOfPlan({ ...draft, origin }, { ...plan, drive }, places),
      id,
      doneDays: [],
    };

    if (upcoming.getState().put(isRepeat ? { ...trip, doneDays: doneDaysOf(trip) } : trip))
      discard();
    else onTooMany();
  });
}
