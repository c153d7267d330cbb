import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Dialog } from '@/shared/components';

import { usePlaces } from '../application/placesStore';
import { spotLabel } from '../application/spotLabel';
import type { Spot } from '../domain/spot';

/** The caller renders `dialog`. */
export function useDeleteAskingFirst(onDeleted?: () => void) {
  const { t } = useWording();
  const remove = usePlaces((places) => places.remove);
  const [waiting, setWaiting] = useState<Spot | null>(null);

  const dialog = waiting && (
    <Dialog
      title={t('places.deleteTitle')}
      help={spotLabel(waiting, t)}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        remove(waiting);
        onDeleted?.();
      }}
      onClose={() => setWaiting(null)}
    />
  );

  return { askToDelete: (place: Spot) => setWaiting(place), dialog };
}
