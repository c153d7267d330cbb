import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { brand, space, TOUCH_SIZE, usePalette, type Palette } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { AppText, Icon, Tappable } from '@/shared/components';

import { departureLabel, destinationLabel, notificationText } from '../application/tripText';
import { useShowCountdown } from '../application/useShowCountdown';
import type { Trip } from '../domain/trip';

export function hasNews(trip: Trip): boolean {
  return trip.state === 'due' || trip.warning !== null;
}

function lookOf({ state, warning }: Trip, colors: Palette) {
  if (state === 'due')
    return { icon: 'car-sport', ground: brand.accent, ink: brand.onAccent } as const;
  if (warning && warning.reason !== 'cleared')
    return { icon: 'warning', ground: colors.dangerTint, ink: colors.danger } as const;
  return { icon: 'timer-outline', ground: brand.ground, ink: brand.text } as const;
}

/** The running trip on another screen: its departure, a warning, or the time to leave. */
export function RunningTripStrip({ trip }: { trip: Trip }) {
  const wording = useWording();
  const { icon, ground, ink } = lookOf(trip, usePalette());
  const showCountdown = useShowCountdown();
  const now = useTickingClock(MINUTE_MS);
  const { title, body } = hasNews(trip)
    ? notificationText(trip.state === 'due' ? 'departure' : 'warning', trip, wording, now)
    : { title: destinationLabel(trip, wording), body: departureLabel(trip, wording, now) };

  return (
    <Tappable
      aria-label={wording.t('plan.backToCountdown')}
      aria-valuetext={wording.dotted(title, body)}
      onPress={showCountdown}
      style={[styles.strip, { backgroundColor: ground }]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <AppText variant="small" bold color={ink} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="small" color={ink} maxFontSizeMultiplier={1.5}>
          {body}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
