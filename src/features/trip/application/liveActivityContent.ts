import type { Wording } from '@/core/i18n/wording';
import { APP_NAME } from '@/core/identity';
import type { LiveActivityContent } from '@/core/services/liveActivity';
import { BAR_HEIGHTS, brand, palettes } from '@/core/theme/tokens';
import { minutesBetween, SECOND_MS, wholeMinutes } from '@/core/time';
import { isBarOld, isDistant } from '@/features/traffic/domain/bar';
import type { SegmentStatus } from '@/features/traffic/domain/level';
import { summarise } from '@/features/traffic/domain/summary';

import type { Trip } from '../domain/trip';
import { departureBefore } from '../domain/warning';
import { arrivalLabel, destinationLabel } from './tripText';

function symbolFor({ destKind }: Trip): LiveActivityContent['symbol'] {
  if (destKind === 'home') return 'house.fill';
  return destKind === 'work' ? 'briefcase.fill' : 'mappin.circle.fill';
}

// The Live Activity is navy or black in either theme.
function barSegment(status: SegmentStatus) {
  if (status === 'loading') return { color: brand.raised, height: BAR_HEIGHTS.green };
  return { color: palettes.dark.traffic[status], height: BAR_HEIGHTS[status] };
}

function delayText(trip: Trip, { t, duration }: Wording): string {
  if (!trip.warning || trip.warning.reason === 'cleared') return '';
  const earlierMin = minutesBetween(trip.departAt, departureBefore(trip.warning, trip));
  return t('liveActivity.earlier', { duration: duration(earlierMin) });
}

function spareUntilMs(trip: Trip, now: Date): number | null {
  const lastMomentMs = trip.arriveAt.getTime() - trip.currentTravelSec * SECOND_MS;
  return trip.bufferMin > 0 && lastMomentMs > now.getTime() ? lastMomentMs : null;
}

export function liveActivityContent(trip: Trip, wording: Wording, now: Date): LiveActivityContent {
  const { t, time, duration, dotted } = wording;
  return {
    departAtMs: trip.departAt.getTime(),
    checkedAtMs: trip.lastCheckedAt.getTime(),
    spareUntilMs: spareUntilMs(trip, now),
    isDue: trip.state === 'due',
    symbol: symbolFor(trip),
    bar: trip.levels.map(barSegment),
    isBarDimmed: isBarOld(trip.levelsAt, now) || isDistant(trip.departAt, now),
    colors: {
      ground: brand.ground,
      text: brand.text,
      secondary: brand.secondary,
      accent: brand.accent,
      onAccent: brand.onAccent,
      warning: brand.warning,
    },
    text: {
      appName: APP_NAME,
      destination: destinationLabel(trip, wording),
      leaveAt: t('plan.leaveAt'),
      departure: time(trip.departAt, now),
      delay: delayText(trip, wording),
      toSpare: t('liveActivity.toSpare'),
      leaveNow: t('trip.leaveNow'),
      go: t('liveActivity.go'),
      // These two are worded for the day of departure, when the driver will be reading them.
      drive: dotted(
        t('drive.length', { duration: duration(wholeMinutes(trip.currentTravelSec)) }),
        arrivalLabel(trip, wording, trip.departAt),
      ),
      checked: t('liveActivity.checked', { time: time(trip.lastCheckedAt, trip.departAt) }),
      traffic: t(`traffic.${summarise(trip.levels)}`),
    },
  };
}
