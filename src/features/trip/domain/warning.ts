import type { Preferences } from '@/features/settings/domain/preferences';

import { departureFor } from '@/features/traffic/domain/departure';
import type { Trip, Warning } from './trip';

export type Thresholds = Pick<Preferences, 'warnThresholdMin' | 'warnThresholdPct'>;

/** Raises, keeps or withdraws the trip's warning for a new drive time. */
export function warningAfter(
  { initialTravelSec, shortestTravelSec, warning }: Trip,
  travelSec: number,
  reason: Warning['reason'],
  { warnThresholdMin, warnThresholdPct }: Thresholds,
): Pick<Trip, 'warning' | 'shortestTravelSec'> {
  const thresholdSec = Math.max(warnThresholdMin * 60, (warnThresholdPct * initialTravelSec) / 100);
  const hasGrownFrom = (earlierSec: number) => travelSec - earlierSec >= thresholdSec;

  function standingWarning(): Warning | null {
    if (!warning || warning.reason === 'cleared') return warning;
    // A second jam can ease while the first remains, and the driver must still hear of that one.
    const fromTravelSec = [warning.fromTravelSec, initialTravelSec].find(hasGrownFrom);
    return fromTravelSec === undefined ? null : { ...warning, fromTravelSec };
  }

  if (hasGrownFrom(shortestTravelSec)) {
    return {
      warning: { reason, fromTravelSec: shortestTravelSec, isSent: false },
      shortestTravelSec: travelSec,
    };
  }
  return { warning: standingWarning(), shortestTravelSec: Math.min(shortestTravelSec, travelSec) };
}

export function departureBefore(warning: Warning, trip: Trip): Date {
  return departureFor({ ...trip, travelSec: warning.fromTravelSec });
}
