import type { Services } from '@/core/services';

import { staysAwakeFrom } from '../../domain/lockedChecks';
import type { Trip } from '../../domain/trip';
import { isRunning } from '../../domain/tripState';

/** Starts or stops background location. Resolves to whether it is on. */
export async function syncBackgroundLocation(
  { backgroundLocation, clock, lifecycle }: Services,
  trip: Trip,
  hasConsent: boolean,
): Promise<boolean> {
  const isAllowed = hasConsent && isRunning(trip);
  // It cannot start in the background, so a locked phone keeps what it has.
  if (isAllowed && !lifecycle.isForeground()) return trip.staysAwake;

  const isWanted = isAllowed && clock.now() >= staysAwakeFrom(trip);
  await (isWanted ? backgroundLocation.start() : backgroundLocation.stop());
  return isWanted;
}
