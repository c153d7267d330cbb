import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { corner, space, stylesHook, useIsCramped, usePalette } from '@/core/theme';
import { isSameDay, timeOfDay, timeOfDayAtOffset } from '@/core/time';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { wheelStepMin } from '@/features/settings/domain/preferences';
import { AppText, SideBySide } from '@/shared/components';

import { useTurnWheel } from '../../application/plannerStore';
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
  const isCramped = useIsCramped();
  const { t, clockFace } = useWording();
  const { clock, TimeWheel } = useServices();
  const turnWheel = useTurnWheel();
  const minuteStep = wheelStepMin(usePreferences());

  const offsetThereMin = destination.timeZone
    ? clock.utcOffsetMin(destination.timeZone, arriveAt)
    : null;
  const isOtherClock = offsetThereMin !== null && offsetThereMin !== -arriveAt.getTimezoneOffset();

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
      <View style={isCramped ? styles.shortWheel : styles.wheel}>
        <TimeWheel value={timeOfDay(arriveAt)} minuteStep={minuteStep} onChange={turnWheel} />
      </View>
      {isOtherClock && (
        <AppText variant="small" bold align="center" color={colors.caution}>
          {t('plan.timeThere', { time: clockFace(timeOfDayAtOffset(arriveAt, offsetThereMin)) })}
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
