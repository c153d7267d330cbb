import { usePlanner } from '../application/plannerStore';
import { useRunningTrip } from '../application/tripStore';
import { CountdownScreen } from './countdown/CountdownScreen';
import { PlannerScreen } from './planner/PlannerScreen';
import { WhereToScreen } from './planner/WhereToScreen';

export function TripTab() {
  const trip = useRunningTrip();
  const draft = usePlanner((planner) => planner.draft);
  const isPlanningAnother = usePlanner((planner) => planner.isPlanningAnother);

  if (trip && !isPlanningAnother) return <CountdownScreen trip={trip} />;
  return draft ? <PlannerScreen chosen={draft} /> : <WhereToScreen />;
}
