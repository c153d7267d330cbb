import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hidesCountdown, usePlanner } from '../application/plannerStore';
import { useRunningTrip } from '../application/tripStore';
import { hasNews, RunningTripStrip } from './RunningTripStrip';

/** What the tab bar says of a running trip whose countdown is not on screen. */
export function TripAboveTabs({ isOnTripTab }: { isOnTripTab: boolean }) {
  const trip = useRunningTrip();
  const isPlanning = usePlanner(hidesCountdown);
  const editedId = usePlanner((planner) => planner.editing?.tripId);

  if (!trip || (isOnTripTab && !isPlanning)) return null;
  const isPlanningAnother = isOnTripTab && editedId !== trip.id;
  return hasNews(trip) || isPlanningAnother ? <RunningTripStrip trip={trip} /> : null;
}

/** For a screen that covers the tabs. It is at the top, where no keyboard hides it. */
export function TripAboveScreen() {
  const trip = useRunningTrip();
  const { top } = useSafeAreaInsets();
  if (!trip || !hasNews(trip)) return null;
  return (
    <View style={{ paddingTop: top }}>
      <RunningTripStrip trip={trip} />
    </View>
  );
}
