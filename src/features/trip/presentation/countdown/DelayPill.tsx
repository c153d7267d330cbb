import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { brand, corner, space } from '@/core/theme';
import { AppText, Icon } from '@/shared/components';

function trendOf(minutes: number) {
  if (minutes > 0) return { icon: 'trending-up', key: 'trip.longer' } as const;
  if (minutes < 0) return { icon: 'trending-down', key: 'trip.shorter' } as const;
  return { icon: 'checkmark', key: 'trip.unchanged' } as const;
}

export function DelayPill({ minutes }: { minutes: number }) {
  const { t, duration, spokenDuration } = useWording();
  const { icon, key } = trendOf(minutes);
  const size = Math.abs(minutes);

  return (
    <View style={styles.pill}>
      <Icon name={icon} size={16} color={brand.text} />
      <AppText
        variant="small"
        bold
        color={brand.text}
        aria-label={t(key, { duration: spokenDuration(size) })}
        style={styles.text}
      >
        {t(key, { duration: duration(size) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.control,
    backgroundColor: brand.raised,
  },
  text: { flexShrink: 1 },
});
