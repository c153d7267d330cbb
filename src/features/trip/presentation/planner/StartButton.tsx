import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Button, Dialog } from '@/shared/components';

import { useRunningTrip } from '../../application/tripStore';
import type { Planning } from '../../application/usePlan';
import { useStartTrip } from '../../application/useStartTrip';
import { canStart } from '../../domain/plan';

export function StartButton({ planning }: { planning: Planning }) {
  const { t } = useWording();
  const start = useStartTrip(planning);
  const runningTrip = useRunningTrip();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        icon="timer-outline"
        label={t('plan.start')}
        disabled={!canStart(planning.plan)}
        onPress={runningTrip ? () => setIsAsking(true) : start}
      />
      {isAsking && (
        <Dialog
          title={t('plan.replaceTitle')}
          help={t('plan.replaceHelp')}
          confirmLabel={t('common.replace')}
          onConfirm={start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
