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

/** How many of the minute's requests each kind must leave for the kinds above it. */
const KEEP_FREE = {
  /** A new route, Start or a re-check. */
  driveTime: 0,
  /** A better answer for a route that already has one. */
  refinement: 4,
  segment: 5,
  line: 6,
};

const SEGMENTS_IN_FLIGHT = 5;

/** One whole bar. */
const SEGMENTS_PER_MINUTE = 2 * SEGMENT_COUNT;

/** A refusal shows that the real limit is lower than the reported one. */
const SEGMENTS_PER_MINUTE_AFTER_REFUSAL = 15;

type Kind = keyof typeof KEEP_FREE;
type Send<Answer> = () => Promise<Answer>;
type Spend = <Answer>(signal: AbortSignal, send: Send<Answer>) => Promise<Answer>;

/** The one gate for all directions requests. A request aborted while it waits is never sent. */
export type RequestBudget = Record<Kind, Spend>;

export function createRequestBudget(clock: Clock): RequestBudget {
  const segmentQueue = new PQueue({ concurrency: SEGMENTS_IN_FLIGHT });
  const nowMs = () => clock.now().getTime();
  let sentNewestFirst: { kind: Kind; sentMs: number }[] = [];
  let refusedMs: number | undefined;
  let refusedAfterBarMs: number | undefined;

  const sentSegments = () => sentNewestFirst.filter(({ kind }) => kind === 'segment');

  function msUntilPast(eventMs: number | undefined, windows = 1): number {
    // An event in the future means that the phone's clock was set back.
    if (eventMs === undefined || eventMs > nowMs()) return 0;
    return eventMs + windows * WINDOW_MS - nowMs();
  }

  function msUntilFewerThan(limit: number, sent = sentNewestFirst): number {
    return msUntilPast(sent[limit - 1]?.sentMs);
  }

  /** After a refusal the bar sits out one minute, and takes less of the next two. */
  function waitMs(kind: Kind): number {
    const waits = [msUntilFewerThan(REQUESTS_PER_MINUTE - KEEP_FREE[kind])];
    if (kind === 'line' || kind === 'segment') waits.push(msUntilPast(refusedMs));
    if (kind === 'segment') {
      const isWary = msUntilPast(refusedAfterBarMs, 3) > 0;
      const limit = isWary ? SEGMENTS_PER_MINUTE_AFTER_REFUSAL : SEGMENTS_PER_MINUTE;
      waits.push(msUntilFewerThan(limit, sentSegments()));
    }
    return Math.max(...waits);
  }

  function noteRefusal(): void {
    refusedMs = nowMs();
    if (msUntilPast(sentSegments()[0]?.sentMs) > 0) refusedAfterBarMs = refusedMs;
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
      if (failureOf(error) === 'rateLimited') noteRefusal();
      throw error;
    }
  }

  return {
    driveTime: (signal, send) => spend('driveTime', signal, send),
    refinement: (signal, send) => spend('refinement', signal, send),
    line: (signal, send) => spend('line', signal, send),
    // p-queue is not given the signal: it calls `throwIfAborted`, which React Native lacks.
    segment: (signal, send) => segmentQueue.add(() => spend('segment', signal, send)),
  };
}
