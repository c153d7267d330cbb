import { DoubleTapGuard } from '@/shared/components';

import { hidesCountdown, shownDraft, usePlanner } from '../application/plannerStore';
import { useRunningTrip } from '../application/tripStore';
import { CountdownScreen } from './countdown/CountdownScreen';
import { PlannerScreen } from './planner/PlannerScreen';
import { WhereToScreen } from './planner/WhereToScreen';

/** The three screens swap in place, so each gets a guard of its own. */
export function TripTab() {
  const trip = useRunningTrip();
  const draft = usePlanner(shownDraft);
  const isPlanning = usePlanner(hidesCountdown);

  if (trip && !isPlanning) {
    return (
      <DoubleTapGuard key="countdown">
        <CountdownScreen trip={trip} />
      </DoubleTapGuard>
    );
  }
  return (
    <DoubleTapGuard key={draft ? 'planner' : 'whereTo'}>
      {draft ? <PlannerScreen chosen={draft} /> : <WhereToScreen />}
    </DoubleTapGuard>
  );
}
