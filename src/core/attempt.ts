import pTimeout from 'p-timeout';

import type { Log } from './services/device';
import { SECOND_MS } from './time';

/** How long a call to the phone may take before the app goes on without it. */
export const STEP_LIMIT_MS = 5 * SECOND_MS;

/** How long a failed step waits before it is tried again. */
export const RETRY_MS = 30 * SECOND_MS;

type Outcome<Value> = { ok: true; value: Value } | { ok: false; value?: undefined };

/** Runs one step within a time limit. It never rejects: a failure is logged and returned. */
export async function attempt<Value>(
  log: Log,
  step: string,
  work: () => Promise<Value>,
  limitMs = STEP_LIMIT_MS,
): Promise<Outcome<Value>> {
  try {
    return { ok: true, value: await pTimeout(work(), { milliseconds: limitMs }) };
  } catch (cause) {
    log.error(step, cause);
    return { ok: false };
  }
}
