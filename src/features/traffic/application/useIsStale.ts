import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';

import { isStale } from '../domain/driveTime';

/** Turns true on the very second, since its minutes count from the check. */
export function useIsStale(checkedAt: Date): boolean {
  return isStale(checkedAt, useTickingClock(MINUTE_MS, checkedAt.getTime()));
}
