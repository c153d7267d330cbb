import { useStore } from 'zustand';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { useAlertPermission, useSettings } from '@/features/settings/application/hooks';
import { Banner } from '@/shared/components';

import { useTrips } from '../../application/hooks';
import { warningAdvice } from '../../application/tripText';
import { lastsUntil } from '../../domain/cardLife';
import type { Trip } from '../../domain/trip';

type Notice = 'alertsOff' | 'alertFailed' | 'cardOff' | 'cardFailed' | 'farAway';

/** The traffic warning, and anything that could keep the driver from being told to leave. */
export function TripNotices({ trip }: { trip: Trip }) {
  const wording = useWording();
  const { t } = wording;
  const { system } = useServices();
  const { alertPermission } = useSettings();
  const { countdown } = useTrips();
  const refused = useStore(countdown.refusals);
  const areAlertsOn = useAlertPermission() === 'granted';

  if (trip.state !== 'active') return null;

  const words = (notice: Notice) => ({
    title: t(`notice.${notice}.title`),
    help: t(`notice.${notice}.help`),
  });
  const toSettings = (onPress: () => void) => ({ label: t('common.openSettings'), onPress });
  const tryAgain = { label: t('common.tryAgain'), onPress: countdown.catchUp };
  const willLoseCard = trip.activity && !lastsUntil(trip.departAt, trip.activity.startedAt);

  return (
    <>
      {trip.warning !== 'none' && (
        <Banner
          silent
          tone="danger"
          title={t('warning.title')}
          help={warningAdvice(trip, wording)}
        />
      )}
      {!areAlertsOn && (
        <Banner
          tone="danger"
          {...words('alertsOff')}
          nextStep={toSettings(alertPermission.manage)}
        />
      )}
      {areAlertsOn && refused.alert && (
        <Banner tone="danger" {...words('alertFailed')} nextStep={tryAgain} />
      )}
      {refused.card === 'off' && (
        <Banner tone="caution" {...words('cardOff')} nextStep={toSettings(system.openSettings)} />
      )}
      {refused.card === 'failed' && (
        <Banner tone="caution" {...words('cardFailed')} nextStep={tryAgain} />
      )}
      {willLoseCard && <Banner tone="note" {...words('farAway')} />}
    </>
  );
}
