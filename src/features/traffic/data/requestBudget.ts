import PQueue from 'p-queue';

import type { Clock } from '@/core/services/device';
import {
  ANSWER_TIMEOUT_MS,
  answeredInTime,
  failureOf,
  RouteError,
} from '@/core/services/routeService';
import { MINUTE_MS, SECOND_MS } from '@/core/time';

/** Developers report that MapKit refuses the next one. Apple publishes no figure. */
export const REQUESTS_PER_MINUTE = 50;

/** A second over the minute, because Apple counts a request a little after we send it. */
export const BUDGET_WINDOW_MS = MINUTE_MS + SECOND_MS;

const PARTS_IN_FLIGHT = 5;

/**
 * How much of the budget each kind of request must leave for those above it. A first plan costs
 * 43 (two drive times, the line and 40 part times), so 7 is the most that the parts can leave.
 */
const RESERVE = { driveTime: 0, line: 4, part: 7 };

type Kind = keyof typeof RESERVE;
type Send<Answer> = () => Promise<Answer>;

/** The one gate for all directions requests. A request aborted while it waits is never sent. */
export function createRequestBudget(clock: Clock) {
  const partQueue = new PQueue({ concurrency: PARTS_IN_FLIGHT });
  const nowMs = () => clock.now().getTime();
  let sentMsNewestFirst: number[] = [];
  let refusedMs: number | undefined;

  function msUntilForgotten(eventMs: number | undefined): number {
    // An event in the future means that the phone's clock was set back.
    if (eventMs === undefined || eventMs > nowMs()) return 0;
    return eventMs + BUDGET_WINDOW_MS - nowMs();
  }

  function waitMs(kind: Kind): number {
    const allowed = REQUESTS_PER_MINUTE - RESERVE[kind];
    const untilRoomMs = msUntilForgotten(sentMsNewestFirst[allowed - 1]);
    // After a refusal, the bar sits out the minute while the drive time retries.
    return kind === 'driveTime' ? untilRoomMs : Math.max(untilRoomMs, msUntilForgotten(refusedMs));
  }

  async function spend<Answer>(kind: Kind, signal: AbortSignal, send: Send<Answer>) {
    while (!signal.aborted && waitMs(kind) > 0) {
      await new Promise((resolve) => setTimeout(resolve, waitMs(kind)));
    }
    if (signal.aborted) throw new Error('The request is no longer wanted');

    const sentMs = nowMs();
    sentMsNewestFirst = [sentMs, ...sentMsNewestFirst].slice(0, REQUESTS_PER_MINUTE);
    try {
      const answer = await answeredInTime(send());
      // No timer runs while the app is suspended, so an answer can be hours old without timing out.
      if (nowMs() - sentMs > ANSWER_TIMEOUT_MS) throw new RouteError('timeout');
      return answer;
    } catch (error) {
      if (failureOf(error) === 'rateLimited') refusedMs = nowMs();
      throw error;
    }
  }

  return {
    driveTime: <Answer>(signal: AbortSignal, send: Send<Answer>) =>
      spend('driveTime', signal, send),
    line: <Answer>(signal: AbortSignal, send: Send<Answer>) => spend('line', signal, send),
    // p-queue is not given the signal: it calls `throwIfAborted`, which React Native lacks.
    part: <Answer>(signal: AbortSignal, send: Send<Answer>) =>
      partQueue.add(() => spend('part', signal, send)),
  };
}

export type RequestBudget = ReturnType<typeof createRequestBudget>;
