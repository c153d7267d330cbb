import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { usePalette } from '@/core/theme';
import { isSameDay, isTomorrow } from '@/core/time';
import { isDistant } from '@/features/traffic/domain/bar';
import { TrafficBar } from '@/features/traffic/presentation/TrafficBar';
import { AppText, SideBySide } from '@/shared/components';

import type { Planning } from '../../application/usePlan';
import type { ReadyPlan } from '../../domain/plan';
import { DriveFacts } from './DriveFacts';
import { PlanMessage } from './PlanMessage';

type Props = { plan: ReadyPlan; planning: Planning; now: Date };

export function PlanResults({ plan, planning, now }: Props) {
  return (
    <View style={styles.results}>
      <SideBySide>
        <Departure plan={plan} now={now} />
        <DriveFacts plan={plan} hasFailed={!!planning.failure} now={now} />
      </SideBySide>
      <TrafficBar statuses={planning.bar.statuses} isDimmed={isDistant(plan.departAt, now)} />
      <PlanMessage plan={plan} planning={planning} now={now} />
    </View>
  );
}

function Departure({ plan: { departAt, isConfirmed, isLate }, now }: Omit<Props, 'planning'>) {
  const colors = usePalette();
  const { t, day, dotted, time } = useWording();
  const confirmedColor = isLate ? colors.danger : colors.action;

  function label(): string {
    if (isSameDay(departAt, now)) return t('plan.leaveAt');
    if (isTomorrow(departAt, now)) return t('plan.leaveTomorrowAt');
    return dotted(day(departAt, 'date'), t('plan.leaveAt'));
  }

  return (
    <View accessible>
      <AppText variant="small" quiet>
        {label()}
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

const styles = StyleSheet.create({ results: { gap: 2 } });
