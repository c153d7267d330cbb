import { isSamePlace, type Point } from '@/core/geo';
import { hasMoved } from '@/features/places/domain/fix';
import type { Preferences } from '@/features/settings/domain/preferences';
import { isNearDeparture, isStale, type DriveTime } from '@/features/traffic/domain/driveTime';

import { departureFor } from './departure';
import { routeOf, type Trip } from './trip';
import { tripAt } from './tripState';

type Thresholds = Pick<Preferences, 'warnThresholdMin' | 'warnThresholdPct'>;
type Recheck = { drive: DriveTime; origin: Point; thresholds: Thresholds; now: Date };

/** Every answer moves the departure. The threshold decides only whether to warn. */
export function afterRecheck(stored: Trip, { drive, origin, thresholds, now }: Recheck): Trip {
  const trip = tripAt(stored, now);
  // Due is one-way: a driver who was told to leave is never told to wait.
  if (trip.state !== 'active') return trip;

  const moved = startingFrom(origin, trip, drive.travelSec);
  const checked: Trip = {
    ...moved,
    ...warningAfter(moved, drive.travelSec, thresholds),
    currentTravelSec: drive.travelSec,
    basis: drive.basis,
    lastCheckedAt: drive.checkedAt,
    departAt: departureFor({ ...trip, travelSec: drive.travelSec }),
  };
  return now >= checked.departAt ? { ...checked, state: 'due', dueAt: now } : checked;
}

/** A driver who has moved closer has a new first estimate, or the old one would hide a jam. */
function startingFrom(origin: Point, trip: Trip, travelSec: number): Trip {
  if (origin.lat === trip.originLat && origin.lon === trip.originLon) return trip;
  const initialTravelSec = Math.min(trip.initialTravelSec, travelSec);
  return { ...trip, originLat: origin.lat, originLon: origin.lon, initialTravelSec };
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

/** A trip can start on an old estimate, or near departure on one that never saw live traffic. */
export function needsCheckAtStart(trip: Trip, now: Date): boolean {
  const mayLackLiveTraffic = trip.basis === 'forecast' && isNearDeparture(trip.departAt, now);
  return mayLackLiveTraffic || isStale(trip.lastCheckedAt, now);
}

/** Where a trip that follows the driver should now start, or null if it should stay as it is. */
export function movedOrigin(trip: Trip, point: Point | null): Point | null {
  if (trip.originKind !== 'current' || !point) return null;
  const { origin, destination } = routeOf(trip);
  // A driver who calls at the destination earlier in the day still has the whole drive ahead.
  return hasMoved(origin, point) && !isSamePlace(point, destination) ? point : null;
}
