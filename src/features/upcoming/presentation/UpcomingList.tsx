import { useWording } from '@/core/i18n/wording';
import { isSameInstant, MINUTE_MS, timeOfDay } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { spotLabel } from '@/features/places/application/spotLabel';
import { useSettings } from '@/features/settings/application/settingsStore';
import { Banner, IconDisc, Row, SectionTitle } from '@/shared/components';

import { useUpcoming } from '../application/upcomingStore';
import { useWeekdaysLabel } from '../application/useWeekdaysLabel';
import { nextArrival, soonestOfEach, type Occurrence } from '../domain/upcomingTrip';

export function UpcomingList({ onOpen }: { onOpen(occurrence: Occurrence): void }) {
  const trips = useUpcoming((upcoming) => upcoming.trips);
  const now = useTickingClock(MINUTE_MS);
  const occurrences = soonestOfEach(trips, now);
  const { t } = useWording();
  if (occurrences.length === 0) return null;

  return (
    <>
      <SectionTitle quiet>{t('upcoming.title')}</SectionTitle>
      <ReminderNotice />
      {occurrences.map((occurrence) => (
        <UpcomingRow
          key={occurrence.trip.id}
          occurrence={occurrence}
          now={now}
          onPress={() => onOpen(occurrence)}
        />
      ))}
    </>
  );
}

type RowProps = { occurrence: Occurrence; now: Date; onPress(): void };

function UpcomingRow({ occurrence: { trip, arriveAt }, now, onPress }: RowProps) {
  const { t, clockFace, day, dayFromNow, dotted } = useWording();
  const { when } = trip;
  const isRepeat = 'weekdays' in when;
  const weekdays = useWeekdaysLabel(isRepeat ? when.weekdays : []);

  const facts = [
    weekdays ?? dayFromNow(arriveAt, now, 'date'),
    t('trip.arriveBy', { time: clockFace(isRepeat ? when.time : timeOfDay(arriveAt)) }),
  ];
  const isOneSkipped = !isSameInstant(nextArrival(when, now) ?? arriveAt, arriveAt);
  if (isOneSkipped) facts.push(t('upcoming.next', { day: day(arriveAt, 'date') }));

  return (
    <Row
      title={spotLabel(trip.destination, t)}
      detail={dotted(...facts)}
      leading={<IconDisc icon={isRepeat ? 'repeat' : 'calendar-outline'} />}
      endIcon="chevron-forward"
      onPress={onPress}
    />
  );
}

function ReminderNotice() {
  const { t } = useWording();
  const permission = useSettings((settings) => settings.notificationPermission);
  const openPhoneSettings = useSettings((settings) => settings.openPhoneSettings);
  const hasSyncFailed = useUpcoming((upcoming) => upcoming.hasSyncFailed);
  const sync = useUpcoming((upcoming) => upcoming.sync);

  if (permission === 'denied') {
    const nextStep = { label: t('common.openSettings'), onPress: openPhoneSettings };
    return (
      <Banner
        tone="danger"
        title={t('notice.notificationsOff.title')}
        help={t('upcoming.noReminders')}
        nextStep={nextStep}
      />
    );
  }
  if (!hasSyncFailed) return null;
  const nextStep = { label: t('common.tryAgain'), onPress: sync };
  return (
    <Banner
      tone="danger"
      title={t('upcoming.remindersFailed')}
      help={t('notice.notificationFailed.help')}
      nextStep={nextStep}
    />
  );
}
