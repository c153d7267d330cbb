import { ScrollView, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, useIsCramped, useIsTextLarge } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useIsVisible } from '@/core/useIsVisible';
import { useTickingClock } from '@/core/useTickingClock';
import { RANGES } from '@/features/settings/domain/preferences';
import { Sheet, Stepper } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { usePlan } from '../../application/usePlan';
import type { Draft } from '../../domain/draft';
import { EndedTripBanner } from '../EndedTripBanner';
import { ArrivalPicker } from './ArrivalPicker';
import { PlanMap } from './PlanMap';
import { PlanResults } from './PlanResults';
import { PlanStatus } from './PlanStatus';
import { RouteEndsCard } from './RouteEndsCard';
import { StartButton } from './StartButton';

export function PlannerScreen({ chosen }: { chosen: Draft }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isTextLarge = useIsTextLarge();
  const { t, spokenDuration } = useWording();
  const setBuffer = usePlanner((planner) => planner.setBuffer);
  const now = useTickingClock(MINUTE_MS);
  const planning = usePlan(chosen, now, useIsVisible());
  const { draft, bufferMin, route, plan, bar } = planning;
  // A status is short and holds the next step, so it stays in view even on a small phone.
  const isPinned = plan.status === 'ready' ? !isCramped : !isTextLarge;
  const results =
    plan.status === 'ready' ? (
      <PlanResults plan={plan} planning={planning} now={now} />
    ) : (
      <PlanStatus planning={planning} />
    );

  return (
    <View style={styles.screen}>
      <PlanMap origin={route?.origin ?? null} destination={draft.destination} bar={bar} />
      <Sheet style={styles.sheet}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.form}>
          <RouteEndsCard draft={draft} needsOrigin={plan.status === 'needsOrigin'} />
          <ArrivalPicker draft={draft} now={now} />
          <Stepper
            label={t('plan.buffer')}
            value={bufferMin}
            range={RANGES.defaultBufferMin}
            shown={t('time.short.minutes', { count: bufferMin })}
            spoken={spokenDuration(bufferMin)}
            onChange={setBuffer}
            style={styles.buffer}
          />
          {!isPinned && results}
        </ScrollView>
        <View style={styles.pinned}>
          {isPinned && results}
          <StartButton planning={planning} now={now} />
        </View>
        <EndedTripBanner style={styles.docked} />
      </Sheet>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  sheet: { flexShrink: 1 },
  form: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  buffer: {
    padding: space.xs,
    paddingStart: space.lg,
    borderRadius: corner.control,
    backgroundColor: colors.cautionTint,
  },
  docked: { borderRadius: 0 },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
