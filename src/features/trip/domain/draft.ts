import { isSamePlace, metresBetween, type Point } from '@/core/geo';
import {
  addMinutes,
  floorToMinute,
  laterOf,
  nextOccurrence,
  nextWeekly,
  timeOfDay,
  type TimeOfDay,
} from '@/core/time';
import { hasMoved, type Fix } from '@/features/places/domain/fix';
import { latestVersion, type LastTrip, type Place, type Spot } from '@/features/places/domain/spot';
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
  /** The start of the day that the driver chose. Null is the next time that the clock reads the wheel. */
  day: Date | null;
  /** The days to repeat on, where Sunday is 0. Empty for a single trip. */
  weekdays: number[];
  /** What the driver set in this plan, which no default or remembered value may then replace. */
  setByHand: { time?: boolean; buffer?: boolean; origin?: boolean };
  /** Null follows the default in Settings. */
  bufferMin: number | null;
  estimate: DraftEstimate | null;
};

/** The wheel opens an hour ahead, rounded up to five minutes. */
function defaultArrival(now: Date): Date {
  const roundingMin = (5 - (now.getMinutes() % 5)) % 5;
  return addMinutes(floorToMinute(now), 60 + roundingMin);
}

export function newDraft(destination: Spot, now: Date): Draft {
  return {
    destination,
    origin: null,
    driverAt: null,
    arriveAt: defaultArrival(now),
    day: null,
    weekdays: [],
    setByHand: {},
    bufferMin: null,
    estimate: null,
  };
}

/** The draft takes the arrival time and the buffer of the last trip there. */
export function withDestination(
  draft: Draft,
  destination: Spot,
  lastTrip: LastTrip | undefined,
  now: Date,
): Draft {
  if (draft.setByHand.time) return { ...draft, destination };
  const time = lastTrip?.time ?? timeOfDay(defaultArrival(now));
  return {
    ...draft,
    destination,
    arriveAt: arrivalFor(time, draft, now),
    bufferMin: draft.setByHand.buffer ? draft.bufferMin : (lastTrip?.bufferMin ?? null),
  };
}

export type Days = Pick<Draft, 'day' | 'weekdays'>;

export function arrivalFor(time: TimeOfDay, { day, weekdays }: Days, now: Date): Date {
  const from = laterOf(day ?? now, now);
  return weekdays.length > 0 ? nextWeekly(time, weekdays, from) : nextOccurrence(time, from);
}

/** Whether the arrival is on a later day than the wheel alone would give. */
export function isBeyondWheel({ arriveAt, day, weekdays }: Draft, now: Date): boolean {
  if (!day && weekdays.length === 0) return false;
  return arriveAt > nextOccurrence(timeOfDay(arriveAt), now);
}

/** Such a plan is saved with a reminder, and not started. */
export function isForLater(draft: Draft, now: Date): boolean {
  return draft.weekdays.length > 0 || isBeyondWheel(draft, now);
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
    origin: draft.origin ? latestVersion(draft.origin, places) : defaultOrigin(draft, places, now),
    arriveAt: notYetPast(onWheelStep(draft.arriveAt, wheelStepMin), draft, now),
  };
}

/** Where the phone is now says little about a later day, when the driver is likely to be at Home. */
function defaultOrigin(draft: Draft, places: Place[], now: Date): Spot | null {
  const home = places.find((place) => place.kind === 'home');
  if (!home || draft.setByHand.origin || isSamePlace(home, draft.destination)) return null;
  return isForLater(draft, now) ? home : null;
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

function notYetPast(arriveAt: Date, days: Days, now: Date): Date {
  return arriveAt < floorToMinute(now) ? arrivalFor(timeOfDay(arriveAt), days, now) : arriveAt;
}
