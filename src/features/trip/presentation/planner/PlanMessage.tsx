import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space, usePalette } from '@/core/theme';
import { useAnnouncement } from '@/core/useAnnouncement';
import { openPicker } from '@/features/places/application/placeRoutes';
import { TrafficSummary } from '@/features/traffic/presentation/TrafficBar';
import { AppText, Tappable, type NextStep } from '@/shared/components';

import { useDestinationClock } from '../../application/useDestinationClock';
import type { Planning } from '../../application/usePlan';
import { useReminderProblem } from '../../application/useReminder';
import { arrivalLeavingNow, minutesToSpare } from '@/features/traffic/domain/departure';
import type { ReadyPlan } from '../../domain/plan';

type Props = { plan: ReadyPlan; planning: Planning; now: Date };

/** The planner's one slot for messages. It shows the most urgent. */
export function PlanMessage({
  plan,
  planning: { draft, bar, failure, isAsking, retry },
  now,
}: Props) {
  const { t, duration } = useWording();
  const { timeHereAndThere } = useDestinationClock(draft.destination.timeZone, now);

  const reminderProblem = useReminderProblem(now);

  if (plan.isLate) {
    const time = timeHereAndThere(arrivalLeavingNow(plan.drive.travelSec, now));
    const spareMin = minutesToSpare(draft.arriveAt, plan.drive.travelSec, now);
    const help =
      spareMin > 0
        ? t('plan.arrivalWithSpare', { time, duration: duration(spareMin) })
        : t('plan.arrivalLeavingNow', { time });
    return <Message tone="danger" title={t('plan.late')} help={help} />;
  }
  if (reminderProblem) {
    return (
      <Message
        title={t(`upcoming.${reminderProblem}.title`)}
        help={t(`upcoming.${reminderProblem}.help`)}
      />
    );
  }
  if (plan.origin === 'needed') {
    const nextStep = {
      label: t('picker.title.origin'),
      onPress: () => openPicker({ target: 'origin' }),
    };
    return (
      <Message title={t('plan.needsOrigin')} help={t('plan.needsOriginHelp')} nextStep={nextStep} />
    );
  }
  if (failure) {
    const nextStep =
      failure === 'rateLimited' ? undefined : { label: t('common.tryAgain'), onPress: retry };
    return (
      <Message
        title={t(`failure.${failure}.title`)}
        help={t(`failure.${failure}.help`)}
        nextStep={nextStep}
        isBusy={isAsking}
      />
    );
  }
  return (
    <View style={styles.twoLines}>
      <TrafficSummary statuses={bar.statuses} />
      <AppText variant="caption" quiet>
        {t('plan.disclaimer')}
      </AppText>
    </View>
  );
}

type MessageProps = {
  tone?: 'danger' | 'caution';
  title: string;
  help: string;
  nextStep?: NextStep;
  isBusy?: boolean;
};

function Message({ tone = 'caution', title, help, nextStep, isBusy }: MessageProps) {
  const { t } = useWording();
  const colors = usePalette();
  useAnnouncement(title);

  return (
    <View style={[styles.twoLines, styles.message]}>
      <View accessible role="alert" style={styles.words}>
        <AppText variant="small" bold color={colors[tone]}>
          {title}
        </AppText>
        <AppText variant="small" color={colors[tone]}>
          {help}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-label={t('plan.checking')} color={colors.action} />}
      {nextStep && (
        <Tappable hitSlop={space.lg} onPress={() => nextStep.onPress()} style={styles.step}>
          <AppText variant="small" bold align="right" color={colors.action}>
            {nextStep.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  twoLines: { minHeight: 34 },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  step: { maxWidth: '35%' },
});
