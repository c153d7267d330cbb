import { useLocationRequest } from '@/features/places/application/location';
import { PickerScreen } from '@/features/places/presentation/PickerScreen';
import { PinScreen } from '@/features/places/presentation/PinScreen';
import type { OnPickTripEnd } from '@/features/places/presentation/usePick';
import { useSettings } from '@/features/settings/application/settingsStore';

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
  const openPhoneSettings = useSettings((settings) => settings.openPhoneSettings);
  const { mutate: askForLocation } = useLocationRequest((permission) => {
    if (permission === 'granted') setOrigin(null);
    // Once refused, iOS shows no prompt: only Settings can turn location back on.
    if (permission === 'denied') void openPhoneSettings();
  });

  return <PickerScreen onPickTripEnd={usePickTripEnd()} onPickCurrentLocation={askForLocation} />;
}
