import { RETRY_MS } from '@/core/attempt';
import { addMinutes, MINUTE_MS } from '@/core/time';
import { RECOVERY_MS } from '@/features/traffic/data/requestBudget';

import { nextLockedCheckAt } from '../domain/lockedChecks';
import type { Trip } from '../domain/trip';
import { isRunning, nextChangeAt } from '../domain/tripState';

type Attempt = { at: Date; hasFailed: boolean };
type Conditions = { isForeground: boolean; intervalSec: number; check: Attempt; sync: Attempt };
type Step = { action: 'recheck' | 'sync'; at: Date };

/** What the trip's timer waits for: a re-check, a change of state, or a failed sync's retry. */
export function nextStep(trip: Trip, conditions: Conditions): Step | undefined {
  const { isForeground, sync } = conditions;
  const steps: Step[] = [];

  if (sync.hasFailed) steps.push({ action: 'sync', at: addMinutes(sync.at, RETRY_MS / MINUTE_MS) });
  if (isRunning(trip) && (isForeground || trip.staysAwake)) {
    steps.push({ action: 'sync', at: nextChangeAt(trip) });
    steps.push({ action: 'recheck', at: nextCheckAt(trip, conditions) });
  }
  return steps.sort((a, b) => a.at.getTime() - b.at.getTime())[0];
}

function nextCheckAt(trip: Trip, { isForeground, intervalSec, check }: Conditions): Date {
  if (check.hasFailed) return addMinutes(check.at, RECOVERY_MS / MINUTE_MS);
  if (isForeground) return addMinutes(check.at, intervalSec / 60);
  return nextLockedCheckAt(trip, check.at, intervalSec / 60);
}
