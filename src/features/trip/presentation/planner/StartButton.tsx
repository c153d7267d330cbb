import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Button, Dialog } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { useRunningTrip } from '../../application/tripStore';
import { departureLabel, destinationLabel } from '../../application/tripText';
import type { Planning } from '../../application/usePlan';
import { useStartTrip } from '../../application/useStartTrip';
import { canStart } from '../../domain/plan';

type Props = { planning: Planning; isAlone: boolean; now: Date; onRemind(): void };

export function StartButton({ planning, isAlone, now, onRemind }: Props) {
  const wording = useWording();
  const { t, dotted } = wording;
  const { submit: start, isWaiting } = useStartTrip(planning);
  const running = useRunningTrip();
  const isUpdate = usePlanner((planner) => !!running && planner.editing?.tripId === running.id);
  const [isAsking, setIsAsking] = useState(false);
  const replaced =
    running && dotted(destinationLabel(running, wording), departureLabel(running, wording, now));

  return (
    <>
      <Button
        grows
        icon={isAlone ? 'timer-outline' : undefined}
        isBusy={isWaiting}
        label={t(isUpdate ? 'plan.update' : 'plan.start')}
        disabled={!canStart(planning.plan)}
        onPress={running && !isUpdate ? () => setIsAsking(true) : start}
      />
      {isAsking && (
        <Dialog
          title={t('plan.replaceTitle')}
          help={[replaced, t('plan.replaceHelp')].join('\n')}
          confirmLabel={t('common.replace')}
          cancelLabel={t('common.keep')}
          alternative={{ label: t('upcoming.remindMe'), onPress: onRemind }}
          onConfirm={start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
