import { isSamePlace, metresBetween, type Point } from '@/core/geo';
import { minutesBetween } from '@/core/time';
import { allSegments } from '@/features/traffic/domain/bar';
import { departureFor } from '@/features/traffic/domain/departure';
import { isStale, longerOf, type DriveTime } from '@/features/traffic/domain/driveTime';

import { leavesSoon } from './estimate';
import { secondStartOf, routeOf, startOf, type Trip, type Warning } from './trip';
import { isRunning, tripAt } from './tripState';
import { warningAfter, type Thresholds } from './warning';

const LIVE_FROM_MIN = 90;
const COUNTS_DOWN_AGAIN_MIN = 15;
const ANSWER_LIFE_MIN = 2;

// A new route costs a new bar, so the bar's route stays put through a move this short.
const SAME_ROUTE_M = 1000;

/** One answer from the map service. `from` is the driver's location, or null for the start point. */
export type Answer = DriveTime & { from: Point | null };

type Recheck = { answers: Answer[]; isComplete: boolean; thresholds: Thresholds; now: Date };

export function needsLiveTraffic(trip: Trip, now: Date): boolean {
  return minutesBetween(now, trip.departAt) <= LIVE_FROM_MIN;
}

/** Whether the estimate that a trip starts on may have missed something. */
export function needsCheckAtStart(trip: Trip, now: Date): boolean {
  return trip.isRough || isStale(trip.lastCheckedAt, now) || !!secondStartOf(trip);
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
  const { origin } = routeOf(trip);
  const driveFrom =
    drive.from && metresBetween(drive.from, origin) <= SAME_ROUTE_M ? origin : drive.from;
  const checked: Trip = {
    ...trip,
    ...warningAfter(trip, drive.travelSec, reason, thresholds),
    currentTravelSec: drive.travelSec,
    basis: drive.basis,
    lastCheckedAt: drive.checkedAt,
    isRough: trip.isRough && !isComplete,
    hasMovedSinceCheck: trip.hasMovedSinceCheck && !isComplete,
    driveFrom,
    levels: isSamePlace(driveFrom ?? startOf(trip), origin) ? trip.levels : allSegments('loading'),
  };
  // A change of state is always told, whatever the threshold.
  const warnOf = (why: Warning['reason']) => ({
    warning: { reason: why, fromTravelSec: trip.currentTravelSec, isSent: false },
    shortestTravelSec: drive.travelSec,
  });

  const departAt = departureFor({ ...trip, travelSec: drive.travelSec });
  if (trip.state === 'due') {
    // Only a large easing takes "Leave now" back, so that one freak answer cannot cost the real one.
    if (minutesBetween(now, departAt) < COUNTS_DOWN_AGAIN_MIN) return checked;
    return { ...checked, ...warnOf('cleared'), departAt, state: 'active', dueAt: null };
  }
  if (now < departAt) return { ...checked, departAt };
  return { ...checked, ...warnOf(reason), departAt, state: 'due', dueAt: now };
}

function counts(answer: Answer, trip: Trip, now: Date): boolean {
  // It was held while the app was suspended.
  if (minutesBetween(answer.checkedAt, now) > ANSWER_LIFE_MIN) return false;
  // Live traffic counts if the departure already rests on it, or if it puts the departure near.
  if (answer.basis === 'forecast' || trip.basis === 'live') return true;
  return leavesSoon({ ...trip, now }, answer);
}

/** Whether the driver's new location explains more of the growth than the traffic does. */
function isFromMoving(drive: Answer, counted: Answer[], trip: Trip): boolean {
  if (!drive.from || !trip.hasMovedSinceCheck) return false;
  const fromStart = counted.filter(({ from }) => !from).map(({ travelSec }) => travelSec);
  const fromStartSec = Math.max(trip.currentTravelSec, ...fromStart);
  return drive.travelSec - fromStartSec > fromStartSec - trip.currentTravelSec;
}
