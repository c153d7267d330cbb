import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { Button, SideBySide } from '@/shared/components';

import { useTrips } from '../../application/hooks';
import { mapsLink } from '../../domain/mapsLink';
import type { Trip } from '../../domain/trip';

export function TripButtons({ trip }: { trip: Trip }) {
  const { t } = useWording();
  const { system } = useServices();
  const { countdown, isPlanningAnother } = useTrips();

  return (
    <>
      <Button
        icon="car-sport"
        label={t('trip.leftNow')}
        onPress={() => countdown.end('departed')}
      />
      <SideBySide>
        <Button
          grows
          variant="outline"
          icon="navigate-outline"
          label={t('trip.openInMaps')}
          onPress={() => system.openUrl(mapsLink(trip))}
        />
        <Button
          grows
          variant="danger"
          label={t('common.cancel')}
          onPress={() => countdown.end('cancelled')}
        />
      </SideBySide>
      <Button
        variant="link"
        label={t('trip.planAnother')}
        onPress={() => isPlanningAnother.setState(true)}
      />
    </>
  );
}
