import { usePlaceScreens } from '@/features/places/application/hooks';

import { useTrips } from '../../application/hooks';

export function usePlanPickers() {
  const { planner } = useTrips();
  const { pick } = usePlaceScreens();
  const destination = { purpose: 'destination', onPick: planner.setDestination } as const;

  return {
    pickDestination: () => pick(destination),
    pinDestination: () => pick(destination, '/pin'),
    pickOrigin: () =>
      pick({
        purpose: 'origin',
        onPick: (origin) => planner.edit({ origin }),
        onPickCurrentLocation: planner.startFromCurrentLocation,
      }),
  };
}
