import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { Dialog } from '@/shared/components';

import { usePlaceList, usePlaces } from '../application/placesStore';
import { displacedBy } from '../domain/placeList';
import { isHomeOrWork, type Place, type SavedKind, type Spot } from '../domain/spot';

/** Saves a place, asking before it replaces Home or Work. The caller renders `dialog`. */
export function useSaveAskingFirst(onSaved: (place: Place) => void) {
  const { t } = useWording();
  const places = usePlaceList();
  const saveAs = usePlaces((state) => state.saveAs);
  const [waiting, setWaiting] = useState<{ spot: Spot; kind: 'home' | 'work' } | null>(null);

  function save(spot: Spot, kind: SavedKind) {
    if (isHomeOrWork(kind) && displacedBy({ ...spot, kind }, places)) setWaiting({ spot, kind });
    else onSaved(saveAs(spot, kind));
  }

  const dialog = waiting && (
    <Dialog
      title={t(`places.replaceTitle.${waiting.kind}`)}
      help={t('places.replaceHelp')}
      confirmLabel={t('common.replace')}
      onConfirm={() => onSaved(saveAs(waiting.spot, waiting.kind))}
      onClose={() => setWaiting(null)}
    />
  );

  return { save, dialog };
}
