import type { Point } from '../geo';

export type Unsubscribe = () => void;

export type Permission = 'granted' | 'denied' | 'undetermined';
export type Direction = 'ltr' | 'rtl';

export interface Clock {
  now(): Date;
  /** The phone's zone as iOS has it, which `Date` may not have caught up with. */
  timeZone(): string | null;
  /** Null for a time zone that the phone does not know. */
  utcOffsetMin(timeZone: string, at: Date): number | null;
}

/** Stays on the phone. */
export interface Log {
  error(step: string, cause: unknown): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Locator {
  permission(): Promise<Permission>;
  /** Prompts only while the permission is undetermined. */
  requestPermission(): Promise<Permission>;
  position(): Promise<Point>;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** Calls the listener when `isForeground` changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface BackgroundRefresh {
  /** Must be called while the entry file loads: a background launch mounts no screen. */
  define(task: () => Promise<void>): void;
  /** A registered task also runs whenever iOS finds the phone idle. */
  setRegistered(isRegistered: boolean): Promise<void>;
  /** Asks for one run of the task, no earlier than this. Null withdraws the request. */
  requestRefresh(from: Date | null): Promise<void>;
}

/** Location updates, which keep the app running while the phone is locked. */
export interface BackgroundLocation {
  /** Must be called while the entry file loads. */
  define(listener: { onFix(point: Point): void; onStop(cause: unknown): void }): void;
  /** Works only in the foreground. Safe to repeat, as is `stop`. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export interface PhoneLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags(): string[];
  regionCode(): string | null;
  uses24HourClock(): boolean;
  /** Sunday is 0, as in `Date`. */
  firstWeekday(): number;
  /** Sets the direction of native views, which iOS applies at the next launch. */
  setNativeDirection(direction: Direction): void;
}

export interface System {
  share(url: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  canOpenUrl(url: string): Promise<boolean>;
  /** Starts the app's JavaScript again. */
  reload(): Promise<void>;
  openSettings(): Promise<void>;
  /** Has VoiceOver speak. */
  announce(text: string): void;
}
