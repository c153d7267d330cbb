import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space, useIsTextLarge, usePalette } from '@/core/theme';
import { isSameDay } from '@/core/time';
import { openPicker } from '@/features/places/application/placeRoutes';
import { TrafficBar } from '@/features/traffic/presentation/TrafficBar';
import { AppText, Banner, SideBySide } from '@/shared/components';

import type { Planning } from '../../application/usePlan';
import { arrivalLeavingNow } from '../../domain/departure';
import type { ReadyPlan } from '../../domain/plan';
import { DriveFacts } from '../DriveFacts';
import { FailureBanner } from '../FailureBanner';

type Props = { plan: ReadyPlan; planning: Planning; now: Date };

export function PlanResults({ plan, planning: { bar, failure, retry }, now }: Props) {
  const isTextLarge = useIsTextLarge();
  const { t, time } = useWording();
  const pickOrigin = () => openPicker({ target: 'origin' });

  return (
    <View style={styles.results}>
      {plan.isLate && (
        <Banner
          tone="danger"
          title={t('plan.late')}
          help={t('plan.arrivalLeavingNow', {
            time: time(arrivalLeavingNow(plan.drive.travelSec, now)),
          })}
        />
      )}
      <SideBySide>
        <Departure plan={plan} now={now} />
        <DriveFacts
          drive={plan.drive}
          now={now}
          align={isTextLarge ? 'left' : 'right'}
          isUpdating={!plan.isConfirmed && !plan.needsOrigin && !failure}
        />
      </SideBySide>
      {plan.needsOrigin && (
        <Banner
          tone="caution"
          title={t('plan.needsOrigin')}
          help={t('plan.needsOriginHelp')}
          nextStep={{ label: t('picker.title.origin'), onPress: pickOrigin }}
        />
      )}
      {failure && <FailureBanner failure={failure} onRetry={retry} />}
      <TrafficBar statuses={bar.statuses} footnote={t('plan.disclaimer')} />
    </View>
  );
}

function Departure({ plan: { departAt, isConfirmed, isLate }, now }: Omit<Props, 'planning'>) {
  const colors = usePalette();
  const { t, time } = useWording();
  const isTomorrow = !isLate && !isSameDay(departAt, now);
  const confirmedColor = isLate ? colors.danger : colors.action;

  return (
    <View accessible>
      <AppText variant="small" quiet>
        {t(isTomorrow ? 'plan.leaveTomorrowAt' : 'plan.leaveAt')}
      </AppText>
      <AppText
        variant="figure"
        color={isConfirmed ? confirmedColor : colors.secondary}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: fittingSize(time(departAt)) }}
      >
        {time(departAt)}
      </AppText>
    </View>
  );
}

/** A 12-hour time carries a word, which is long in some languages. */
function fittingSize(time: string): number {
  return Math.min(44, 280 / time.length);
}

const styles = StyleSheet.create({
  results: { gap: space.xs },
});
