import { useDebouncedCallback } from 'use-debounce';

import type { TimeOfDay } from '@/core/time';

import { usePlanner } from './plannerStore';

const WHEEL_REST_MS = 250;

/** Returns the wheel's handler. Nothing is fetched until the wheel has rested. */
export function useTurnWheel(): (time: TimeOfDay) => void {
  const turnWheel = usePlanner((planner) => planner.turnWheel);
  const restWheel = usePlanner((planner) => planner.restWheel);
  const restSoon = useDebouncedCallback(restWheel, WHEEL_REST_MS, { flushOnExit: true });
  return (time) => {
    turnWheel(time);
    restSoon();
  };
}
