import { z } from 'zod';

import { LANGUAGES } from '@/core/i18n/languages';
import type { Format } from '@/core/storage/format';

import {
  DEFAULT_PREFERENCES,
  DIRECTIONS_APPS,
  RANGES,
  type Preferences,
} from '../domain/preferences';

function inRange(name: keyof typeof RANGES) {
  return z.int().min(RANGES[name].min).max(RANGES[name].max).catch(DEFAULT_PREFERENCES[name]);
}

const schema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch(DEFAULT_PREFERENCES.language),
  defaultBufferMin: inRange('defaultBufferMin'),
  warnThresholdMin: inRange('warnThresholdMin'),
  warnThresholdPct: inRange('warnThresholdPct'),
  foregroundRecheckSec: inRange('foregroundRecheckSec'),
  fiveMinuteSteps: z.boolean().catch(DEFAULT_PREFERENCES.fiveMinuteSteps),
  directionsApp: z.enum(DIRECTIONS_APPS).catch(DEFAULT_PREFERENCES.directionsApp),
  checksWhileLocked: z.boolean().catch(DEFAULT_PREFERENCES.checksWhileLocked),
});

export const PREFERENCES_FORMAT: Format<Preferences> = {
  key: 'settings',
  schema,
  initial: DEFAULT_PREFERENCES,
};
