import { useWording } from '@/core/i18n/wording';
import { brand, space, stylesHook, TOUCH_SIZE } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { AppText, Icon, Tappable } from '@/shared/components';

import { departureLabel, destinationLabel } from '../application/tripText';
import { useShowCountdown } from '../application/useShowCountdown';
import type { Trip } from '../domain/trip';

/** Keeps the running trip in sight while another is planned. */
export function RunningTripStrip({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const wording = useWording();
  const showCountdown = useShowCountdown();
  const now = useTickingClock(MINUTE_MS);
  const place = destinationLabel(trip, wording);
  const departure = departureLabel(trip, wording, now);

  return (
    <Tappable
      aria-label={wording.t('plan.backToCountdown')}
      aria-valuetext={wording.dotted(place, departure)}
      onPress={showCountdown}
      style={styles.strip}
    >
      <Icon name="timer-outline" color={brand.accent} />
      <AppText
        variant="small"
        bold
        color={brand.text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.place}
      >
        {place}
      </AppText>
      <AppText variant="small" bold color={brand.accent} maxFontSizeMultiplier={1.5}>
        {departure}
      </AppText>
      <Icon name="chevron-forward" color={brand.secondary} />
    </Tappable>
  );
}

const useStyles = stylesHook(() => ({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: brand.ground,
  },
  place: { flex: 1 },
}));
