import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';

import { useRunningTrip, useTrips } from '../application/hooks';
import { CountdownScreen } from './countdown/CountdownScreen';
import { PlannerScreen } from './planner/PlannerScreen';
import { WhereToScreen } from './planner/WhereToScreen';

export function TripTab() {
  const trip = useRunningTrip();
  const isPlanningAnother = useStore(useTrips().isPlanningAnother);
  return trip && !isPlanningAnother ? <CountdownScreen trip={trip} /> : <Planning />;
}

function Planning() {
  const { planner } = useTrips();
  const draft = useStore(planner.draft, (state) => state.value);
  useFocusEffect(planner.show);
  return draft ? <PlannerScreen draft={draft} /> : <WhereToScreen />;
}
