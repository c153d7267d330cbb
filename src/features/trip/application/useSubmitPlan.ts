import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import { useServices } from '@/core/services';
import { useTraffic } from '@/features/traffic/application/traffic';
import { isStale } from '@/features/traffic/domain/driveTime';

import type { Draft } from '../domain/draft';
import { planOf, type ReadyPlan } from '../domain/plan';
import { exactEstimate } from './exactEstimate';
import { shownDraft, usePlanner, usePlannerStore } from './plannerStore';
import type { Planning } from './usePlan';

export type Submission = { submit(): void; isWaiting: boolean };

function choicesIn(draft: Draft | null) {
  if (!draft) return null;
  const { destination, origin, arriveAt, weekdays, bufferMin } = draft;
  return [
    destination.lat,
    destination.lon,
    origin?.lat,
    origin?.lon,
    arriveAt,
    weekdays,
    bufferMin,
  ];
}

/** For a button that acts on the plan: it makes the estimate exact first, if it can. */
export function useSubmitPlan(
  { draft, plan }: Planning,
  onReady: (draft: Draft, plan: ReadyPlan) => void,
): Submission {
  const services = useServices();
  const traffic = useTraffic();
  const planner = usePlannerStore();
  const shown = usePlanner(shownDraft);

  const { mutate, isPending } = useMutation({
    mutationKey: ['submit plan'],
    async mutationFn() {
      if (plan.status !== 'ready') return;
      const isExact = plan.isConfirmed && !isStale(plan.drive.checkedAt, services.clock.now());
      const estimate = isExact
        ? draft.estimate
        : await exactEstimate(services, traffic, draft, plan);
      // Back, another edit, or the first half of a double tap has come in between.
      if (!isEqual(choicesIn(shownDraft(planner.getState())), choicesIn(shown))) return;

      const conditions = { defaultBufferMin: plan.bufferMin, now: services.clock.now() };
      const final = planOf({ ...draft, estimate }, { ...conditions, fixStatus: 'found' });
      if (final.status === 'ready') onReady(draft, final);
    },
  });

  return { submit: () => mutate(), isWaiting: isPending };
}
