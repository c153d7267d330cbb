import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, useIsScreenShort, useIsTextLarge } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useIsVisible } from '@/core/useIsVisible';
import { useTickingClock } from '@/core/useTickingClock';
import { RANGES } from '@/features/settings/domain/preferences';
import { UpcomingActions } from '@/features/upcoming/presentation/UpcomingActions';
import { IconButton, Sheet, Stepper } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { usePlan, type Planning } from '../../application/usePlan';
import { useStartFromReminder } from '../../application/useReminder';
import type { Draft } from '../../domain/draft';
import { EndedTripBanner } from '../EndedTripBanner';
import { ArrivalPicker } from './ArrivalPicker';
import { PlanButtons } from './PlanButtons';
import { PlanMap } from './PlanMap';
import { PlanResults } from './PlanResults';
import { PlanStatus } from './PlanStatus';
import { RouteEndsCard } from './RouteEndsCard';

/** The form hangs from the top and the results from the bottom, so no message moves a control. */
export function PlannerScreen({ chosen }: { chosen: Draft }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isShort = useIsScreenShort();
  const isTextLarge = useIsTextLarge();
  const hasSeenEnding = usePlanner((planner) => planner.hasSeenEnding);
  const now = useTickingClock(MINUTE_MS);
  const planning = usePlan(chosen, now, useIsVisible());
  const { draft, route, plan, bar } = planning;
  useStartFromReminder(planning, now);

  const results =
    plan.status === 'ready' ? (
      <PlanResults plan={plan} planning={planning} now={now} />
    ) : (
      <PlanStatus planning={planning} />
    );

  const content = (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.form}>
        <PlanForm planning={planning} hasBack={isShort} now={now} />
        {isTextLarge && results}
      </ScrollView>
      <View style={styles.pinned}>
        {!isTextLarge && results}
        <PlanButtons planning={planning} now={now} />
      </View>
      {!hasSeenEnding && <EndedTripBanner style={styles.docked} />}
    </>
  );

  if (isShort)
    return <View style={[styles.screen, { paddingTop: top + space.xs }]}>{content}</View>;
  return (
    <View style={styles.screen}>
      <PlanMap origin={route?.origin ?? null} destination={draft.destination} bar={bar} />
      <Sheet style={styles.sheet}>{content}</Sheet>
    </View>
  );
}

type FormProps = { planning: Planning; hasBack: boolean; now: Date };

function PlanForm({ planning: { draft, bufferMin, plan }, hasBack, now }: FormProps) {
  const styles = useStyles();
  const { t, spokenDuration } = useWording();
  const setBuffer = usePlanner((planner) => planner.setBuffer);
  const discard = usePlanner((planner) => planner.discard);
  const occurrence = usePlanner((planner) => planner.editing?.occurrence);

  return (
    <>
      <View style={styles.ends}>
        {hasBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={discard} />}
        <RouteEndsCard draft={draft} needsOrigin={plan.status === 'needsOrigin'} />
      </View>
      <ArrivalPicker draft={draft} now={now} />
      <Stepper
        label={t('plan.buffer')}
        help={t('plan.bufferHelp')}
        value={bufferMin}
        range={RANGES.defaultBufferMin}
        shown={t('time.short.minutes', { count: bufferMin })}
        spoken={spokenDuration(bufferMin)}
        onChange={setBuffer}
        style={styles.buffer}
      />
      {occurrence && <UpcomingActions occurrence={occurrence} onDone={discard} />}
    </>
  );
}

const useStyles = stylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  sheet: { flex: 1 },
  form: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  ends: { flexDirection: 'row', gap: space.sm },
  buffer: {
    padding: space.xs,
    paddingStart: space.lg,
    borderRadius: corner.control,
    backgroundColor: colors.fill,
  },
  docked: { borderRadius: 0 },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
