import { metresBetween, type Point } from '@/core/geo';
import { addMinutes, floorToMinute, nextOccurrence, timeOfDay } from '@/core/time';
import { hasMoved, type Fix } from '@/features/places/domain/fix';
import { latestVersion, type Place, type Spot } from '@/features/places/domain/spot';
import type { DriveTime } from '@/features/traffic/domain/driveTime';
import { routeKeyOf } from '@/features/traffic/domain/route';

/** A drive time, with the route and the arrival that it is for. */
export type DraftEstimate = DriveTime & {
  routeKey: string;
  arriveAt: Date;
  /** It is from a little way off, or lacks the live traffic that it needs. */
  isRough: boolean;
};

// After a move this short, the last estimate serves until there is a new one.
const NEARBY_M = 1000;

export type Draft = {
  destination: Spot;
  /** Null starts from `driverAt`, the phone's location. */
  origin: Spot | null;
  driverAt: Point | null;
  arriveAt: Date;
  /** Null follows the default in Settings. */
  bufferMin: number | null;
  estimate: DraftEstimate | null;
};

/** The wheel opens an hour ahead, rounded up to five minutes. */
export function newDraft(destination: Spot, now: Date): Draft {
  const roundingMin = (5 - (now.getMinutes() % 5)) % 5;
  const arriveAt = addMinutes(floorToMinute(now), 60 + roundingMin);
  return { destination, origin: null, driverAt: null, arriveAt, bufferMin: null, estimate: null };
}

export function bufferOf(draft: Draft, defaultBufferMin: number): number {
  return draft.bufferMin ?? defaultBufferMin;
}

type Conditions = { places: Place[]; fix: Fix; wheelStepMin: number; now: Date };

/** The draft as it stands now, after changes to its places, the location, the wheel or the clock. */
export function refreshDraft(draft: Draft, { places, fix, wheelStepMin, now }: Conditions): Draft {
  return {
    ...(fix.status === 'found' && fix.point ? followingDriver(draft, fix.point) : draft),
    destination: latestVersion(draft.destination, places),
    origin: draft.origin && latestVersion(draft.origin, places),
    arriveAt: notYetPast(onWheelStep(draft.arriveAt, wheelStepMin), now),
  };
}

function followingDriver(draft: Draft, driverAt: Point): Draft {
  const { driverAt: before, destination, estimate } = draft;
  if (!hasMoved(before, driverAt)) return draft;

  const keyFrom = (origin: Point) => routeKeyOf({ origin, destination });
  if (
    before &&
    estimate?.routeKey === keyFrom(before) &&
    metresBetween(before, driverAt) <= NEARBY_M
  ) {
    return {
      ...draft,
      driverAt,
      estimate: { ...estimate, routeKey: keyFrom(driverAt), isRough: true },
    };
  }
  return { ...draft, driverAt };
}

/** Rounds down, so that the plan is for the time that the wheel shows, and never for later. */
function onWheelStep(arriveAt: Date, stepMin: number): Date {
  const overMin = arriveAt.getMinutes() % stepMin;
  return overMin === 0 ? arriveAt : addMinutes(arriveAt, -overMin);
}

function notYetPast(arriveAt: Date, now: Date): Date {
  return arriveAt < floorToMinute(now) ? nextOccurrence(timeOfDay(arriveAt), now) : arriveAt;
}
