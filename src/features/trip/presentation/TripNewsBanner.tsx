import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { usePalette } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { Banner } from '@/shared/components';

import { notificationText } from '../application/tripText';
import { useShowCountdown } from '../application/useShowCountdown';
import type { Trip } from '../domain/trip';

export function hasNews(trip: Trip): boolean {
  return trip.state === 'due' || trip.warning !== null;
}

/** Carries a warning, or the time to leave, to a driver who is looking at another screen. */
export function TripNewsBanner({ trip, topInset = 0 }: { trip: Trip; topInset?: number }) {
  const wording = useWording();
  const colors = usePalette();
  const showCountdown = useShowCountdown();
  const now = useTickingClock(MINUTE_MS);
  const isDue = trip.state === 'due';
  const { title, body } = notificationText(isDue ? 'departure' : 'warning', trip, wording, now);

  return (
    <View style={{ paddingTop: topInset, backgroundColor: colors.page }}>
      <Banner
        docked
        silent
        tone={!isDue && trip.warning?.reason === 'cleared' ? 'note' : 'danger'}
        title={title}
        help={body}
        nextStep={{ label: wording.t('plan.backToCountdown'), onPress: showCountdown }}
      />
    </View>
  );
}
