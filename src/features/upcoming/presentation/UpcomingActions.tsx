import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { spotLabel } from '@/features/places/application/spotLabel';
import { useUpcoming } from '../application/upcomingStore';
import type { Occurrence } from '../domain/upcomingTrip';
import { Button, Dialog, SideBySide } from '@/shared/components';

export function UpcomingActions({
  occurrence,
  onDone,
}: {
  occurrence: Occurrence;
  onDone(): void;
}) {
  const { t } = useWording();
  const markDone = useUpcoming((upcoming) => upcoming.markDone);
  const remove = useUpcoming((upcoming) => upcoming.remove);
  const [isAsking, setIsAsking] = useState(false);
  const { trip } = occurrence;

  function skipOnce() {
    void markDone(occurrence);
    onDone();
  }

  function deleteTrip() {
    void remove(trip.id);
    onDone();
  }

  return (
    <SideBySide>
      {'weekdays' in trip.when && (
        <Button grows variant="link" label={t('upcoming.skipOnce')} onPress={skipOnce} />
      )}
      <Button
        grows
        variant="dangerLink"
        label={t('common.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('upcoming.deleteTitle')}
          help={spotLabel(trip.destination, t)}
          confirmLabel={t('common.delete')}
          onConfirm={deleteTrip}
          onClose={() => setIsAsking(false)}
        />
      )}
    </SideBySide>
  );
}
