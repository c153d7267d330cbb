import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { Button, SideBySide } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { useTrip } from '../../application/tripStore';
import { useOpenDirections } from '../../application/useOpenDirections';
import { directionsEndsOf, directionsMeanLeaving } from '../../domain/directions';
import type { Trip } from '../../domain/trip';

export function TripButtons({ trip }: { trip: Trip }) {
  const { t } = useWording();
  const { clock } = useServices();
  const end = useTrip((trips) => trips.end);
  const planAnother = usePlanner((planner) => planner.planAnother);
  const openDirections = useOpenDirections();

  async function showDirections() {
    const hasOpened = await openDirections(directionsEndsOf(trip));
    if (hasOpened && directionsMeanLeaving(trip, clock.now())) await end('departed');
  }

  const directions = { label: t('trip.directions'), onPress: showDirections };
  const leftNow = { label: t('trip.leftNow'), onPress: () => end('departed') };

  return (
    <>
      {trip.state === 'due' ? (
        <>
          <Button {...directions} icon="navigate" />
          <Button {...leftNow} variant="outline" icon="car-sport" />
        </>
      ) : (
        <SideBySide>
          <Button {...directions} grows variant="outline" icon="navigate-outline" />
          <Button {...leftNow} grows variant="outline" icon="car-sport" />
        </SideBySide>
      )}
      <SideBySide>
        <Button grows variant="link" label={t('trip.planAnother')} onPress={planAnother} />
        <Button
          grows
          variant="dangerLink"
          label={t('common.cancel')}
          onPress={() => end('cancelled')}
        />
      </SideBySide>
    </>
  );
}
