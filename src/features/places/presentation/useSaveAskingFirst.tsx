import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Dialog } from '@/shared/components';

import { usePlaces } from '../application/hooks';
import { displacedBy } from '../domain/placeList';
import { isHomeOrWork, type Place, type SavedKind, type Spot } from '../domain/spot';

/** Saves a place, asking before it replaces Home or Work. The caller renders `question`. */
export function useSaveAskingFirst(onSaved: (place: Place) => void) {
  const { t } = useWording();
  const places = usePlaces();
  const [waiting, setWaiting] = useState<{ spot: Spot; kind: 'home' | 'work' } | null>(null);

  function save(spot: Spot, kind: SavedKind) {
    if (isHomeOrWork(kind) && displacedBy({ ...spot, kind }, places.list.get()))
      setWaiting({ spot, kind });
    else onSaved(places.save(spot, kind));
  }

  const question = waiting && (
    <Dialog
      title={t(`places.replaceTitle.${waiting.kind}`)}
      help={t('places.replaceHelp')}
      confirmLabel={t('common.replace')}
      onConfirm={() => onSaved(places.save(waiting.spot, waiting.kind))}
      onClose={() => setWaiting(null)}
    />
  );

  return { save, question };
}
