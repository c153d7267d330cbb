import { PickerScreen } from '@/features/places/presentation/PickerScreen';
import { PinScreen } from '@/features/places/presentation/PinScreen';
import type { OnPickTripEnd } from '@/features/places/presentation/usePick';

import { usePlanner } from '../application/plannerStore';

function usePickTripEnd(): OnPickTripEnd {
  const setDestination = usePlanner((planner) => planner.setDestination);
  const setOrigin = usePlanner((planner) => planner.setOrigin);
  return (end, spot) => (end === 'origin' ? setOrigin(spot) : setDestination(spot));
}

export function TripPinScreen() {
  return <PinScreen onPickTripEnd={usePickTripEnd()} />;
}

export function TripPickerScreen() {
  const setOrigin = usePlanner((planner) => planner.setOrigin);
  return (
    <PickerScreen onPickTripEnd={usePickTripEnd()} onPickCurrentLocation={() => setOrigin(null)} />
  );
}
