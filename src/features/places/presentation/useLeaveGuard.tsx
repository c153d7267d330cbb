import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Dialog } from '@/shared/components';

/** Asks before Back or a swipe loses changes. `leave` goes without asking. */
export function useLeaveGuard(hasChanges: boolean) {
  const { t } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = () => setIsLeaving(true);

  usePreventRemove(hasChanges && !isLeaving, () => setIsAsking(true));

  // The guard lifts on the next render, so going back waits for that.
  useEffect(() => {
    if (isLeaving) router.back();
  }, [isLeaving]);

  const dialog = isAsking && (
    <Dialog
      title={t('editor.discardTitle')}
      confirmLabel={t('editor.discard')}
      onConfirm={leave}
      onClose={() => setIsAsking(false)}
    />
  );

  return { leave, dialog };
}
