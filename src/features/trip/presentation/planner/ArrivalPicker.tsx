import { router } from 'expo-router';
import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { corner, space, stylesHook, useIsScreenShort, usePalette } from '@/core/theme';
import { timeOfDay } from '@/core/time';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { wheelStepMin } from '@/features/settings/domain/preferences';
import { useWeekdaysLabel } from '@/features/upcoming/application/useWeekdaysLabel';
import { AppText, Icon, SideBySide, Tappable } from '@/shared/components';

import { useTurnWheel } from '../../application/useTurnWheel';
import { useDestinationClock } from '../../application/useDestinationClock';
import type { Draft } from '../../domain/draft';

export function ArrivalPicker({
  draft: { arriveAt, destination, weekdays },
  now,
}: {
  draft: Draft;
  now: Date;
}) {
  const styles = useStyles();
  const colors = usePalette();
  const isShort = useIsScreenShort();
  const { t, dayFromNow } = useWording();
  const weekdaysLabel = useWeekdaysLabel(weekdays);
  const dayLabel = weekdaysLabel ?? dayFromNow(arriveAt, now, 'date');
  const { TimeWheel } = useServices();
  const turnWheel = useTurnWheel();
  const minuteStep = wheelStepMin(usePreferences());

  const there = useDestinationClock(destination.timeZone, now).timeThere(arriveAt);

  return (
    <View>
      <SideBySide>
        <AppText role="heading" bold>
          {t('plan.arriveBy')}
        </AppText>
        <Tappable
          aria-label={dayLabel}
          accessibilityHint={t('day.title')}
          hitSlop={space.sm}
          onPress={() => router.navigate('/day')}
          style={styles.day}
        >
          <Icon name={weekdaysLabel ? 'repeat' : 'calendar-outline'} size={16} />
          <AppText variant="small" bold color={colors.action} style={styles.dayText}>
            {dayLabel}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </Tappable>
      </SideBySide>
      <View style={isShort ? styles.shortWheel : styles.wheel}>
        <TimeWheel value={timeOfDay(arriveAt)} minuteStep={minuteStep} onChange={turnWheel} />
      </View>
      {there && (
        <AppText variant="small" bold align="center" color={colors.caution}>
          {t('plan.timeThere', { time: there })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  day: {
    minHeight: 32,
    flexShrink: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: colors.actionTint,
  },
  dayText: { flexShrink: 1 },
  wheel: { height: 136, overflow: 'hidden' },
  shortWheel: { height: 112, overflow: 'hidden' },
}));
