import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { brand, corner, space } from '@/core/theme';
import { AppText, Icon } from '@/shared/components';

const LOOKS = {
  longer: { icon: 'trending-up', ground: brand.warning, ink: brand.onAccent },
  shorter: { icon: 'trending-down', ground: brand.raised, ink: brand.text },
  unchanged: { icon: 'checkmark', ground: brand.raised, ink: brand.text },
  toSpare: { icon: 'checkmark', ground: brand.ground, ink: brand.text },
  late: { icon: 'warning', ground: brand.late, ink: brand.text },
} as const;

/** The drive against its first estimate. */
export function DelayPill({ minutes }: { minutes: number }) {
  if (minutes === 0) return <Pill kind="unchanged" minutes={0} />;
  return <Pill kind={minutes > 0 ? 'longer' : 'shorter'} minutes={Math.abs(minutes)} />;
}

/** Whether a driver who leaves now is on time. */
export function SparePill({ minutes }: { minutes: number }) {
  return <Pill kind={minutes < 0 ? 'late' : 'toSpare'} minutes={Math.abs(minutes)} />;
}

function Pill({ kind, minutes }: { kind: keyof typeof LOOKS; minutes: number }) {
  const { t, duration, spokenDuration } = useWording();
  const { icon, ground, ink } = LOOKS[kind];

  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <Icon name={icon} size={16} color={ink} />
      <AppText
        variant={kind === 'late' || kind === 'toSpare' ? 'body' : 'small'}
        bold
        color={ink}
        aria-label={t(`trip.${kind}`, { duration: spokenDuration(minutes) })}
        style={styles.text}
      >
        {t(`trip.${kind}`, { duration: duration(minutes) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.control,
  },
  text: { flexShrink: 1 },
});
