import { useWording } from '@/core/i18n/wording';
import { useSettings } from '@/features/settings/application/settingsStore';
import { Banner } from '@/shared/components';

import { useTrip } from '../../application/tripStore';
import { warningAdvice } from '../../application/tripText';
import { lastsUntil } from '../../domain/liveActivityLife';
import type { Trip } from '../../domain/trip';

type Notice =
  `${'notification' | 'liveActivity'}Failed` | 'notificationsOff' | 'liveActivityOff' | 'farAway';

/** The traffic warning, and anything that could keep the driver from being told to leave. */
export function TripNotices({ trip }: { trip: Trip }) {
  const wording = useWording();
  const { t } = wording;
  const manageNotifications = useSettings((settings) => settings.manageNotifications);
  const openPhoneSettings = useSettings((settings) => settings.openPhoneSettings);
  const sync = useTrip((trips) => trips.sync);
  const { notification, liveActivity } = useTrip((trips) => trips.lastSync);

  if (trip.state !== 'active') return null;

  const words = (notice: Notice) => ({
    title: t(`notice.${notice}.title`),
    help: t(`notice.${notice}.help`),
  });
  const toSettings = (onPress: () => void) => ({ label: t('common.openSettings'), onPress });
  const tryAgain = { label: t('common.tryAgain'), onPress: sync };
  const willEndEarly = trip.activity && !lastsUntil(trip.departAt, trip.activity.startedAt);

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
      {notification === 'off' && (
        <Banner
          tone="danger"
          {...words('notificationsOff')}
          nextStep={toSettings(manageNotifications)}
        />
      )}
      {notification === 'failed' && (
        <Banner tone="danger" {...words('notificationFailed')} nextStep={tryAgain} />
      )}
      {liveActivity === 'off' && (
        <Banner
          tone="caution"
          {...words('liveActivityOff')}
          nextStep={toSettings(openPhoneSettings)}
        />
      )}
      {liveActivity === 'failed' && (
        <Banner tone="caution" {...words('liveActivityFailed')} nextStep={tryAgain} />
      )}
      {willEndEarly && <Banner tone="note" {...words('farAway')} />}
    </>
  );
}
