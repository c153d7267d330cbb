import type { Language } from '@/core/i18n/languages';

export const DIRECTIONS_APPS = ['apple', 'google', 'waze'] as const;

export type DirectionsApp = (typeof DIRECTIONS_APPS)[number];

export type Preferences = {
  language: 'system' | Language;
  defaultBufferMin: number;
  warnThresholdMin: number;
  warnThresholdPct: number;
  foregroundRecheckSec: number;
  fiveMinuteSteps: boolean;
  directionsApp: DirectionsApp;
  checksWhileLocked: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  defaultBufferMin: 10,
  warnThresholdMin: 5,
  warnThresholdPct: 10,
  foregroundRecheckSec: 120,
  fiveMinuteSteps: false,
  directionsApp: 'apple',
  checksWhileLocked: false,
};

/** Both the steppers and the check of stored values follow these. */
export const RANGES = {
  defaultBufferMin: { min: 0, max: 120, step: 5 },
  warnThresholdMin: { min: 3, max: 30, step: 1 },
  warnThresholdPct: { min: 0, max: 100, step: 5 },
  foregroundRecheckSec: { min: 60, max: 600, step: 60 },
};

export function wheelStepMin({ fiveMinuteSteps }: Preferences): 1 | 5 {
  return fiveMinuteSteps ? 5 : 1;
}
