import { useEffect } from 'react';

import type { Point } from '@/core/geo';
import { usePlaceList, usePlaces } from '@/features/places/application/placesStore';
import { useAddress } from '@/features/places/application/useAddress';
import { useUpcoming } from '@/features/upcoming/application/upcomingStore';

import { shownDraft, usePlanner } from '../application/plannerStore';
import { useRunningTrip, useTrip } from '../application/tripStore';
import { destinationOf } from '../domain/trip';

/** Draws nothing. It looks up each pin that was used before its address came. */
export function MissingAddresses() {
  const places = usePlaceList();
  const draft = usePlanner(shownDraft);
  const trip = useRunningTrip();
  const upcomingTrips = useUpcoming((upcoming) => upcoming.trips);

  const ends = [draft, ...upcomingTrips].flatMap((plan) => [plan?.origin, plan?.destination]);
  const spots = [...places, ...ends, trip && destinationOf(trip)];
  const pins = new Map<string, Point>();
  for (const spot of spots) if (spot?.needsAddress) pins.set(`${spot.lat},${spot.lon}`, spot);

  return [...pins].map(([key, pin]) => <Lookup key={key} pin={pin} />);
}

function Lookup({ pin }: { pin: Point }) {
  const { data: found } = useAddress(pin);
  const fillPlaces = usePlaces((places) => places.fillAddress);
  const fillDraft = usePlanner((planner) => planner.fillAddress);
  const fillTrip = useTrip((trips) => trips.fillAddress);
  const fillUpcoming = useUpcoming((upcoming) => upcoming.fillAddress);

  useEffect(() => {
    if (!found) return;
    fillPlaces(found);
    fillDraft(found);
    void fillTrip(found);
    void fillUpcoming(found);
  }, [found, fillPlaces, fillDraft, fillTrip, fillUpcoming]);

  return null;
}
