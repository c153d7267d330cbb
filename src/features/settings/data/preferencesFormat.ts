import { z } from 'zod';

import { LANGUAGES } from '@/core/i18n/languages';
import type { Format, OrElse } from '@/core/storage/format';

import {
  DEFAULT_PREFERENCES,
  DIRECTIONS_APPS,
  RANGES,
  type Preferences,
} from '../domain/preferences';

function schema(orElse: OrElse) {
  const defaults = DEFAULT_PREFERENCES;
  const inRange = (name: keyof typeof RANGES) =>
    orElse(z.int().min(RANGES[name].min).max(RANGES[name].max), defaults[name]);

  return z.object({
    language: orElse(z.enum(['system', ...LANGUAGES]), defaults.language),
    defaultBufferMin: inRange('defaultBufferMin'),
    warnThresholdMin: inRange('warnThresholdMin'),
    warnThresholdPct: inRange('warnThresholdPct'),
    foregroundRecheckSec: inRange('foregroundRecheckSec'),
    fiveMinuteSteps: orElse(z.boolean(), defaults.fiveMinuteSteps),
    directionsApp: orElse(z.enum(DIRECTIONS_APPS), defaults.directionsApp),
    checksWhileLocked: orElse(z.boolean(), defaults.checksWhileLocked),
  });
}

export const PREFERENCES_FORMAT: Format<Preferences> = {
  key: 'settings',
  schema,
  initial: DEFAULT_PREFERENCES,
};
