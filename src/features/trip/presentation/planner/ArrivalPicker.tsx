import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { corner, space, stylesHook, useIsScreenShort, usePalette } from '@/core/theme';
import { isSameDay, timeOfDay } from '@/core/time';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { wheelStepMin } from '@/features/settings/domain/preferences';
import { AppText, SideBySide } from '@/shared/components';

import { useTurnWheel } from '../../application/plannerStore';
import { useDestinationClock } from '../../application/useDestinationClock';
import type { Draft } from '../../domain/draft';

export function ArrivalPicker({
  draft: { arriveAt, destination },
  now,
}: {
  draft: Draft;
  now: Date;
}) {
  const styles = useStyles();
  const colors = usePalette();
  const isShort = useIsScreenShort();
  const { t } = useWording();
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
        <View style={styles.day}>
          <AppText variant="small" bold color={colors.action}>
            {t(isSameDay(arriveAt, now) ? 'time.today' : 'time.tomorrow')}
          </AppText>
        </View>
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
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: colors.actionTint,
  },
  wheel: { height: 136, overflow: 'hidden' },
  shortWheel: { height: 112, overflow: 'hidden' },
}));
