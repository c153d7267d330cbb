import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { BAR_HEIGHTS, space, stylesHook, usePalette } from '@/core/theme';
import { AppText, Icon } from '@/shared/components';

import type { SegmentStatus } from '../domain/level';
import { summarise } from '../domain/summary';

export function TrafficBar({
  statuses,
  isDimmed,
}: {
  statuses: SegmentStatus[];
  isDimmed: boolean;
}) {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View style={styles.bar}>
      <Icon name="radio-button-on" size={14} color={colors.secondary} />
      <View testID="traffic-bar" style={[styles.segments, isDimmed && styles.dimmed]}>
        {statuses.map((status, index) => (
          <View key={index} testID="traffic-part" style={[styles.segment, styles[status]]} />
        ))}
      </View>
      <Icon name="flag" size={14} color={colors.secondary} />
    </View>
  );
}

/** The bar in words, which is what VoiceOver reads. */
export function TrafficSummary({ statuses }: { statuses: SegmentStatus[] }) {
  const { t } = useWording();
  return <AppText variant="small">{t(`traffic.${summarise(statuses)}`)}</AppText>;
}

const useStyles = stylesHook(({ traffic, outline }) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  segments: {
    flex: 1,
    height: BAR_HEIGHTS.red,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    marginBottom: 3,
  },
  dimmed: { opacity: 0.35 },
  segment: { flex: 1, borderRadius: 4 },
  green: { height: BAR_HEIGHTS.green, backgroundColor: traffic.green },
  amber: { height: BAR_HEIGHTS.amber, backgroundColor: traffic.amber },
  red: { height: BAR_HEIGHTS.red, backgroundColor: traffic.red },
  unknown: { height: BAR_HEIGHTS.unknown, backgroundColor: traffic.unknown },
  loading: { height: BAR_HEIGHTS.green, borderWidth: 1, borderColor: outline },
}));
