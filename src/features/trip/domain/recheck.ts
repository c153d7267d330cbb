import { isSamePlace, type Point } from '@/core/geo';
import { minutesBetween } from '@/core/time';
import { allSegments } from '@/features/traffic/domain/bar';
import {
  isNearDeparture,
  isStale,
  longerOf,
  type DriveTime,
} from '@/features/traffic/domain/driveTime';

import { departureFor } from '@/features/traffic/domain/departure';
import { awayFromStart, routeOf, startOf, type Trip, type Warning } from './trip';
import { isRunning, tripAt } from './tripState';
import { warningAfter, type Thresholds } from './warning';

const LIVE_FROM_MIN = 90;
const COUNTS_DOWN_AGAIN_MIN = 15;

/** One answer from the map service. `from` is the driver's location, or null for the start point. */
export type Answer = DriveTime & { from: Point | null };

type Recheck = { answers: Answer[]; isComplete: boolean; thresholds: Thresholds; now: Date };

export function needsLiveTraffic(trip: Trip, now: Date): boolean {
  return minutesBetween(now, trip.departAt) <= LIVE_FROM_MIN;
}

/** Whether the estimate that a trip starts on may have missed something. */
export function needsCheckAtStart(trip: Trip, now: Date): boolean {
  return trip.isRough || isStale(trip.lastCheckedAt, now) || !!awayFromStart(trip);
}

/** Every re-check moves the departure. The threshold decides only whether to warn. */
export function afterRecheck(
  stored: Trip,
  { answers, isComplete, thresholds, now }: Recheck,
): Trip {
  const trip = tripAt(stored, now);
  const counted = answers.filter((answer) => counts(answer, trip, now));
  if (!isRunning(trip) || counted.length === 0) return trip;

  const drive = counted.reduce(longerOf);
  // A missing answer might have been the longest, so the rest may only make the departure earlier.
  if (!isComplete && drive.travelSec <= trip.currentTravelSec) return trip;

  const reason = isFromMoving(drive, counted, trip) ? 'farther' : 'traffic';
  const checked: Trip = {
    ...trip,
    ...warningAfter(trip, drive.travelSec, reason, thresholds),
    currentTravelSec: drive.travelSec,
    basis: drive.basis,
    lastCheckedAt: drive.checkedAt,
    isRough: trip.isRough && !isComplete,
    driveFrom: drive.from,
    levels: isSameRoute(drive, trip) ? trip.levels : allSegments('loading'),
  };
  const news = (why: Warning['reason']) => ({
    warning: { reason: why, fromTravelSec: trip.currentTravelSec, isSent: false },
    shortestTravelSec: drive.travelSec,
  });

  const departAt = departureFor({ ...trip, travelSec: drive.travelSec });
  if (trip.state === 'due') {
    // Only a large easing takes "Leave now" back, so that one freak answer cannot cost the real one.
    if (minutesBetween(now, departAt) < COUNTS_DOWN_AGAIN_MIN) return checked;
    return { ...checked, ...news('cleared'), departAt, state: 'active', dueAt: null };
  }
  if (now < departAt) return { ...checked, departAt };
  return { ...checked, ...news(reason), departAt, state: 'due', dueAt: now };
}

/** Live traffic counts once it puts the departure near, and for as long as it stays the longer. */
function counts({ basis, travelSec }: Answer, trip: Trip, now: Date): boolean {
  if (basis === 'forecast' || trip.basis === 'live') return true;
  return isNearDeparture(departureFor({ ...trip, travelSec }), now);
}

function isSameRoute(drive: Answer, trip: Trip): boolean {
  return isSamePlace(drive.from ?? startOf(trip), routeOf(trip).origin);
}

/** Whether the driver's new location explains more of the growth than the traffic does. */
function isFromMoving(drive: Answer, counted: Answer[], trip: Trip): boolean {
  if (!drive.from || isSameRoute(drive, trip)) return false;
  const fromStart = counted.filter(({ from }) => !from).map(({ travelSec }) => travelSec);
  const fromStartSec = Math.max(trip.currentTravelSec, ...fromStart);
  return drive.travelSec - fromStartSec > fromStartSec - trip.currentTravelSec;
}
