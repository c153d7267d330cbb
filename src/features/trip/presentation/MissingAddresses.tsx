import { useEffect } from 'react';

import type { Point } from '@/core/geo';
import { usePlaceList, usePlaces } from '@/features/places/application/placesStore';
import { useAddress } from '@/features/places/application/useAddress';

import { shownDraft, usePlanner } from '../application/plannerStore';
import { useRunningTrip, useTrip } from '../application/tripStore';
import { destinationOf } from '../domain/trip';

/** Draws nothing. It looks up each pin that was used before its address came. */
export function MissingAddresses() {
  const places = usePlaceList();
  const draft = usePlanner(shownDraft);
  const trip = useRunningTrip();

  const spots = [...places, draft?.destination, draft?.origin, trip && destinationOf(trip)];
  const pins = new Map<string, Point>();
  for (const spot of spots) if (spot?.needsAddress) pins.set(`${spot.lat},${spot.lon}`, spot);

  return [...pins].map(([key, pin]) => <Lookup key={key} pin={pin} />);
}

function Lookup({ pin }: { pin: Point }) {
  const { data: found } = useAddress(pin);
  const fillPlaces = usePlaces((places) => places.fillAddress);
  const fillDraft = usePlanner((planner) => planner.fillAddress);
  const fillTrip = useTrip((trips) => trips.fillAddress);

  useEffect(() => {
    if (!found) return;
    fillPlaces(found);
    fillDraft(found);
    void fillTrip(found);
  }, [found, fillPlaces, fillDraft, fillTrip]);

  return null;
}
