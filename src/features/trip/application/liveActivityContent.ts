import type { Wording } from '@/core/i18n/wording';
import { APP_NAME } from '@/core/identity';
import type { LiveActivityContent } from '@/core/services/liveActivity';
import { BAR_HEIGHTS, brand, palettes } from '@/core/theme/tokens';
import { wholeMinutes } from '@/core/time';
import type { SegmentStatus } from '@/features/traffic/domain/level';
import { summarise } from '@/features/traffic/domain/summary';

import { delayMin, type Trip } from '../domain/trip';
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

export function liveActivityContent(trip: Trip, wording: Wording): LiveActivityContent {
  const { t, time, duration, dotted } = wording;
  return {
    departAtMs: trip.departAt.getTime(),
    checkedAtMs: trip.lastCheckedAt.getTime(),
    isDue: trip.state === 'due',
    symbol: symbolFor(trip),
    bar: trip.levels.map(barSegment),
    colors: {
      ground: brand.ground,
      text: brand.text,
      secondary: brand.secondary,
      accent: brand.accent,
    },
    text: {
      appName: APP_NAME,
      destination: destinationLabel(trip, wording),
      leaveAt: t('plan.leaveAt'),
      departure: time(trip.departAt),
      delay: trip.warning === 'none' ? '' : `· +${duration(delayMin(trip))}`,
      leaveNow: t('trip.leaveNow'),
      go: t('liveActivity.go'),
      drive: dotted(
        t('drive.length', { duration: duration(wholeMinutes(trip.currentTravelSec)) }),
        arrivalLabel(trip, wording),
      ),
      checked: t('liveActivity.checked', { time: time(trip.lastCheckedAt) }),
      traffic: t(`traffic.${summarise(trip.levels)}`),
    },
  };
}
