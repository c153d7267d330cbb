import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hidesCountdown, usePlanner } from '../application/plannerStore';
import { useRunningTrip } from '../application/tripStore';
import { RunningTripStrip } from './RunningTripStrip';
import { hasNews, TripNewsBanner } from './TripNewsBanner';

/** What the tab bar says of a running trip whose countdown is not on screen. */
export function TripAboveTabs({ isOnTripTab }: { isOnTripTab: boolean }) {
  const trip = useRunningTrip();
  const isPlanning = usePlanner(hidesCountdown);
  const editedId = usePlanner((planner) => planner.editing?.tripId);

  if (!trip || (isOnTripTab && !isPlanning)) return null;
  if (hasNews(trip)) return <TripNewsBanner trip={trip} />;
  return isOnTripTab && editedId !== trip.id ? <RunningTripStrip trip={trip} /> : null;
}

/** For a screen that covers the tabs. It is at the top, where no keyboard hides it. */
export function TripAboveScreen() {
  const trip = useRunningTrip();
  const { top } = useSafeAreaInsets();
  return trip && hasNews(trip) ? <TripNewsBanner trip={trip} topInset={top} /> : null;
}
