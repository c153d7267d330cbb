import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Button, Dialog } from '@/shared/components';

import { useRunningTrip, useTrips } from '../../application/hooks';

export function StartButton({ disabled }: { disabled: boolean }) {
  const { t } = useWording();
  const { start } = useTrips();
  const runningTrip = useRunningTrip();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        icon="timer-outline"
        label={t('plan.start')}
        disabled={disabled}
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
