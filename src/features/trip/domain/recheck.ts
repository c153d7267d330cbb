import type { Point } from '@/core/geo';
import type { Preferences } from '@/features/settings/domain/preferences';
import type { DriveTime } from '@/features/traffic/domain/driveTime';

import { departureFor } from './departure';
import type { Trip } from './trip';
import { tripAt } from './tripState';

type Thresholds = Pick<Preferences, 'warnThresholdMin' | 'warnThresholdPct'>;
type Recheck = { drive: DriveTime; origin: Point; thresholds: Thresholds; now: Date };

/** Every answer moves the departure. The threshold decides only whether to warn. */
export function afterRecheck(stored: Trip, { drive, origin, thresholds, now }: Recheck): Trip {
  const trip = tripAt(stored, now);
  // Due is one-way: a driver who was told to leave is never told to wait.
  if (trip.state !== 'active') return trip;

  const checked: Trip = {
    ...trip,
    ...warningAfter(trip, drive.travelSec, thresholds),
    originLat: origin.lat,
    originLon: origin.lon,
    currentTravelSec: drive.travelSec,
    basis: drive.basis,
    lastCheckedAt: drive.checkedAt,
    departAt: departureFor({ ...trip, travelSec: drive.travelSec }),
  };
  return now >= checked.departAt ? { ...checked, state: 'due', dueAt: now } : checked;
}

function warningAfter(
  trip: Trip,
  travelSec: number,
  thresholds: Thresholds,
): Pick<Trip, 'warning' | 'warnedTravelSec'> {
  const { initialTravelSec, warnedTravelSec } = trip;
  const thresholdSec = Math.max(
    thresholds.warnThresholdMin * 60,
    (thresholds.warnThresholdPct * initialTravelSec) / 100,
  );
  if (travelSec - warnedTravelSec >= thresholdSec) {
    return { warning: 'untold', warnedTravelSec: travelSec };
  }
  return {
    warning: travelSec - initialTravelSec >= thresholdSec ? trip.warning : 'none',
    // Following an easing drive down means that a jam which comes back is warned about again.
    warnedTravelSec: Math.max(initialTravelSec, Math.min(warnedTravelSec, travelSec)),
  };
}
