import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, useIsCramped, useIsTextLarge } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { usePlaces } from '@/features/places/application/hooks';
import { usePreferences } from '@/features/settings/application/hooks';
import { RANGES } from '@/features/settings/domain/preferences';
import { barFor } from '@/features/traffic/domain/bar';
import { Sheet, Stepper } from '@/shared/components';

import { useTrips } from '../../application/hooks';
import { bufferOf, type Draft } from '../../domain/draft';
import { canStart, draftRoute, planOf } from '../../domain/plan';
import { ArrivalPicker } from './ArrivalPicker';
import { PlanMap } from './PlanMap';
import { PlanResults } from './PlanResults';
import { PlanStatus } from './PlanStatus';
import { RouteEndsCard } from './RouteEndsCard';
import { StartButton } from './StartButton';

export function PlannerScreen({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isTextLarge = useIsTextLarge();
  const { t, spokenDuration } = useWording();
  const { planner } = useTrips();
  const { defaultBufferMin } = usePreferences();
  const fixStatus = useStore(usePlaces().whereabouts, (fix) => fix.status);
  const now = useTickingClock(MINUTE_MS);

  const route = draftRoute(draft, fixStatus);
  const bar = barFor(route, useStore(planner.bar));
  const plan = planOf(draft, { fixStatus, defaultBufferMin, now });
  const bufferMin = bufferOf(draft, defaultBufferMin);
  // A status is short and holds the next step, so it stays in view even on a small phone.
  const isPinned = plan.status === 'ready' ? !isCramped : !isTextLarge;
  const results =
    plan.status === 'ready' ? (
      <PlanResults plan={plan} statuses={bar.statuses} now={now} />
    ) : (
      <PlanStatus status={plan.status} />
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
            onChange={(minutes) => planner.edit({ bufferMin: minutes })}
            style={styles.buffer}
          />
          {!isPinned && results}
        </ScrollView>
        <View style={styles.pinned}>
          {isPinned && results}
          <StartButton disabled={!canStart(plan)} />
        </View>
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
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
