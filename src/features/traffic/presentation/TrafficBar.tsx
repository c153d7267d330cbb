import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { BAR_HEIGHTS, space, stylesHook } from '@/core/theme';
import { AppText } from '@/shared/components';

import type { SegmentStatus } from '../domain/level';
import { summarise } from '../domain/summary';

type Props = { statuses: SegmentStatus[]; footnote?: string };

/** VoiceOver reads the sentence alone. */
export function TrafficBar({ statuses, footnote }: Props) {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={styles.bar}>
      <View style={styles.segments}>
        {statuses.map((status, index) => (
          <View key={index} testID="traffic-part" style={[styles.segment, styles[status]]} />
        ))}
      </View>
      <AppText variant="caption" quiet>
        {t(`traffic.${summarise(statuses)}`)}
        {footnote && ` ${footnote}`}
      </AppText>
    </View>
  );
}

const useStyles = stylesHook(({ traffic, outline }) => ({
  bar: { gap: space.sm },
  segments: { height: BAR_HEIGHTS.red, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  segment: { flex: 1, borderRadius: 4 },
  green: { height: BAR_HEIGHTS.green, backgroundColor: traffic.green },
  amber: { height: BAR_HEIGHTS.amber, backgroundColor: traffic.amber },
  red: { height: BAR_HEIGHTS.red, backgroundColor: traffic.red },
  unknown: { height: BAR_HEIGHTS.unknown, backgroundColor: traffic.unknown },
  loading: { height: BAR_HEIGHTS.green, borderWidth: 1, borderColor: outline },
}));
