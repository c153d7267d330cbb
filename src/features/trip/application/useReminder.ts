import { useEffect, useEffectEvent } from 'react';

import { canStart } from '../domain/plan';
import { usePlanner } from './plannerStore';
import { useRunningTrip } from './tripStore';
import type { Planning } from './usePlan';
import { useStartTrip } from './useStartTrip';

function useRemindedOccurrence() {
  return usePlanner((planner) =>
    planner.isFromReminder ? planner.editing?.occurrence : undefined,
  );
}

/** Why a tapped reminder cannot start its trip, apart from what is wrong with the plan itself. */
export function useReminderProblem(now: Date): 'passed' | 'anotherRunning' | null {
  const occurrence = useRemindedOccurrence();
  const running = useRunningTrip();
  if (!occurrence) return null;
  if (occurrence.arriveAt < now) return 'passed';
  return running ? 'anotherRunning' : null;
}

/** Starts a tapped reminder's trip as soon as its plan is ready. */
export function useStartFromReminder(planning: Planning, now: Date): void {
  const occurrence = useRemindedOccurrence();
  const problem = useReminderProblem(now);
  const openReminder = usePlanner((planner) => planner.openReminder);
  const start = useEffectEvent(useStartTrip(planning).submit);
  const isReady = !!occurrence && !problem && canStart(planning.plan);
  const lacksLocation = planning.plan.status === 'needsOrigin';

  useEffect(() => {
    if (isReady) start();
  }, [isReady]);

  useEffect(() => {
    if (occurrence && lacksLocation) openReminder(occurrence, occurrence.trip.origin);
  }, [occurrence, lacksLocation, openReminder]);
}
