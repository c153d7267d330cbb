import { useWording } from '@/core/i18n/wording';
import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { useSettings } from '@/features/settings/application/settingsStore';
import { Banner } from '@/shared/components';

import { useTrip } from '../../application/tripStore';
import { warningText } from '../../application/tripText';
import { outlastsTrip } from '../../domain/liveActivityLife';
import type { Trip } from '../../domain/trip';

type Notice =
  | `${'notification' | 'liveActivity'}Failed`
  | 'notificationsOff'
  | 'liveActivityOff'
  | 'farAway'
  | 'rough';

/** The traffic warning, and anything that could keep the driver from being told to leave. */
export function TripNotices({ trip }: { trip: Trip }) {
  const wording = useWording();
  const { t } = wording;
  const manageNotifications = useSettings((settings) => settings.manageNotifications);
  const openPhoneSettings = useSettings((settings) => settings.openPhoneSettings);
  const sync = useTrip((trips) => trips.sync);
  const liveActivity = useTrip((trips) => trips.lastSync.liveActivity);
  const notification = useTrip((trips) =>
    trips.isAskingToNotify ? 'asking' : trips.lastSync.notification,
  );
  const now = useTickingClock(MINUTE_MS);

  const words = (notice: Notice) => ({
    title: t(`notice.${notice}.title`),
    help: t(`notice.${notice}.help`),
  });
  const toSettings = (onPress: () => void) => ({ label: t('common.openSettings'), onPress });
  const tryAgain = { label: t('common.tryAgain'), onPress: sync };
  const willEndEarly = trip.activity && !outlastsTrip(trip.departAt, trip.activity.startedAt);

  return (
    <>
      {trip.warning && (
        <Banner
          silent
          tone={trip.warning.reason === 'cleared' ? 'note' : 'danger'}
          {...warningText(trip.warning, trip, wording, now)}
        />
      )}
      {trip.isRough && <Banner tone="caution" {...words('rough')} />}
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
      {/* This one says that the notification is not affected, so there must be one. */}
      {willEndEarly && !notification && <Banner tone="note" {...words('farAway')} />}
    </>
  );
}
