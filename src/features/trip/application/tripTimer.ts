import { addMinutes, MINUTE_MS } from '@/core/time';
import { RECOVERY_MS } from '@/features/traffic/data/requestBudget';

import { nextLockedCheckAt, staysAwakeFrom } from '../domain/lockedChecks';
import type { Trip } from '../domain/trip';
import { isRunning, nextChangeAt } from '../domain/tripState';

type Conditions = {
  isForeground: boolean;
  intervalSec: number;
  check: { at: Date; hasFailed: boolean };
  retrySyncAt: Date | null;
};
type Step = { action: 'recheck' | 'sync'; at: Date };

/** What the trip's timer waits for next. */
export function nextStep(trip: Trip, conditions: Conditions): Step | undefined {
  const { isForeground, retrySyncAt } = conditions;
  const steps: Step[] = retrySyncAt ? [{ action: 'sync', at: retrySyncAt }] : [];

  if (isRunning(trip) && (isForeground || trip.staysAwake)) {
    steps.push({ action: 'sync', at: nextChangeAt(trip) });
    steps.push({ action: 'recheck', at: nextCheckAt(trip, conditions) });
  }
  if (isRunning(trip) && isForeground && trip.lastOpenAt < staysAwakeFrom(trip)) {
    steps.push({ action: 'sync', at: staysAwakeFrom(trip) });
  }
  return steps.sort((a, b) => a.at.getTime() - b.at.getTime())[0];
}

function nextCheckAt(trip: Trip, { isForeground, intervalSec, check }: Conditions): Date {
  if (check.hasFailed) return addMinutes(check.at, RECOVERY_MS / MINUTE_MS);
  if (isForeground) return addMinutes(check.at, intervalSec / 60);
  return nextLockedCheckAt(trip, check.at, intervalSec / 60);
}
