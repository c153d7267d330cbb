import { attempt } from '@/core/attempt';
import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { Button, SideBySide } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { useTrip } from '../../application/tripStore';
import { mapsLink } from '../../domain/mapsLink';
import type { Trip } from '../../domain/trip';

export function TripButtons({ trip }: { trip: Trip }) {
  const { t } = useWording();
  const { log, system } = useServices();
  const end = useTrip((trips) => trips.end);
  const planAnother = usePlanner((planner) => planner.planAnother);

  return (
    <>
      <Button icon="car-sport" label={t('trip.leftNow')} onPress={() => end('departed')} />
      <SideBySide>
        <Button
          grows
          variant="outline"
          icon="navigate-outline"
          label={t('trip.openInMaps')}
          onPress={() => attempt(log, 'open directions', () => system.openUrl(mapsLink(trip)))}
        />
        <Button
          grows
          variant="danger"
          label={t('common.cancel')}
          onPress={() => end('cancelled')}
        />
      </SideBySide>
      <Button variant="link" label={t('trip.planAnother')} onPress={planAnother} />
    </>
  );
}
