import { requireNativeModule } from 'expo';

import type { Point } from '@/core/geo';

export type DriveRecord = {
  origin: Point;
  destination: Point;
  departAtMs?: number;
  arriveAtMs?: number;
};

type SearchRecord = { text: string; near?: Point; spanM: number };

/** The Swift module in modules/apple-services. Map answers are `unknown` until they are checked. */
export type AppleServices = {
  search(query: SearchRecord): Promise<unknown>;
  reverse(point: Point): Promise<unknown>;
  routes(drive: DriveRecord): Promise<unknown>;
  travelTime(drive: DriveRecord): Promise<unknown>;
  requestRefresh(fromMs: number | null): Promise<void>;
  areActivitiesEnabled(): boolean;
  secondsFromGmt(timeZone: string, atMs: number): number | null;
};

export function loadAppleServices(): AppleServices {
  return requireNativeModule<AppleServices>('AppleServices');
}
