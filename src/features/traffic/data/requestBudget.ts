import PQueue from 'p-queue';

import type { Clock } from '@/core/services/device';
import {
  ANSWER_TIMEOUT_MS,
  answeredInTime,
  failureOf,
  RouteError,
} from '@/core/services/routeService';
import { MINUTE_MS, SECOND_MS } from '@/core/time';

import { SEGMENT_COUNT } from '../domain/splitRoute';

/** Developers report that MapKit refuses the next one. Apple publishes no figure. */
const REQUESTS_PER_MINUTE = 50;

/** A second over the minute, because Apple counts a request a little after we send it. */
const WINDOW_MS = MINUTE_MS + SECOND_MS;

/** A failed request is repeated after this long, by when any refusal has run out. */
export const RECOVERY_MS = WINDOW_MS;

const SEGMENTS_IN_FLIGHT = 5;

/** Just enough for one whole bar, which keeps the rest of each minute for drive times. */
const SEGMENTS_PER_MINUTE = 2 * SEGMENT_COUNT;

/** How many of the minute's requests the bar must leave free for drive times. */
const RESERVE = { line: 6, segment: 5 };

type Kind = 'driveTime' | keyof typeof RESERVE;
type Send<Answer> = () => Promise<Answer>;

type Spend = <Answer>(signal: AbortSignal, send: Send<Answer>) => Promise<Answer>;

/** The one gate for all directions requests. A request aborted while it waits is never sent. */
export type RequestBudget = Record<Kind, Spend> & { isWaiting(): boolean };

export function createRequestBudget(clock: Clock): RequestBudget {
  const segmentQueue = new PQueue({ concurrency: SEGMENTS_IN_FLIGHT });
  const nowMs = () => clock.now().getTime();
  let sentNewestFirst: { kind: Kind; sentMs: number }[] = [];
  let refusedMs: number | undefined;

  function msUntilForgotten(eventMs: number | undefined): number {
    // An event in the future means that the phone's clock was set back.
    if (eventMs === undefined || eventMs > nowMs()) return 0;
    return eventMs + WINDOW_MS - nowMs();
  }

  function msUntilFewerThan(limit: number, sent = sentNewestFirst): number {
    return msUntilForgotten(sent[limit - 1]?.sentMs);
  }

  function waitMs(kind: Kind): number {
    if (kind === 'driveTime') return msUntilFewerThan(REQUESTS_PER_MINUTE);
    const segments = sentNewestFirst.filter((request) => request.kind === 'segment');
    return Math.max(
      msUntilFewerThan(REQUESTS_PER_MINUTE - RESERVE[kind]),
      kind === 'segment' ? msUntilFewerThan(SEGMENTS_PER_MINUTE, segments) : 0,
      // After a refusal, the bar sits out the minute while the drive time retries.
      msUntilForgotten(refusedMs),
    );
  }

  async function spend<Answer>(kind: Kind, signal: AbortSignal, send: Send<Answer>) {
    while (!signal.aborted && waitMs(kind) > 0) {
      await new Promise((resolve) => setTimeout(resolve, waitMs(kind)));
    }
    if (signal.aborted) throw new Error('The request is no longer wanted');

    const sentMs = nowMs();
    sentNewestFirst = [{ kind, sentMs }, ...sentNewestFirst].slice(0, REQUESTS_PER_MINUTE);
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
    isWaiting: () => waitMs('driveTime') > 0,
    driveTime: (signal, send) => spend('driveTime', signal, send),
    line: (signal, send) => spend('line', signal, send),
    // p-queue is not given the signal: it calls `throwIfAborted`, which React Native lacks.
    segment: (signal, send) => segmentQueue.add(() => spend('segment', signal, send)),
  };
}
