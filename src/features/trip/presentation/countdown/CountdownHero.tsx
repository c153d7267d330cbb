import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { APP_NAME } from '@/core/identity';
import { brand, corner, space, useIsScreenShort } from '@/core/theme';
import { isTomorrow, MINUTE_MS } from '@/core/time';
import { useAnnouncement } from '@/core/useAnnouncement';
import { useTickingClock } from '@/core/useTickingClock';
import { isHomeOrWork } from '@/features/places/domain/spot';
import { KIND_ICONS } from '@/features/places/presentation/SpotRow';
import { AppText, Icon } from '@/shared/components';

import { arrivalLabel, destinationLabel, dueReason } from '../../application/tripText';
import { useDestinationClock } from '../../application/useDestinationClock';
import { arrivalLeavingNow, minutesToSpare } from '@/features/traffic/domain/departure';
import { delayMin, type Trip } from '../../domain/trip';
import { CountdownDigits } from './CountdownDigits';
import { DelayPill, SparePill } from './Pills';

// A longer heading breaks between the place and the time, rather than inside either.
const ONE_LINE_LENGTH = 32;

export function CountdownHero({ trip }: { trip: Trip }) {
  const wording = useWording();
  const now = useTickingClock(MINUTE_MS);
  const isDue = trip.state === 'due';
  const facts = [destinationLabel(trip, wording), arrivalLabel(trip, wording, now)];
  const there = useDestinationClock(trip.destTimeZone, now).timeThere(trip.arriveAt);
  const heading = wording.dotted(...facts);

  return (
    <View style={styles.hero}>
      <View style={styles.destination}>
        <Icon
          name={isHomeOrWork(trip.destKind) ? KIND_ICONS[trip.destKind] : 'location'}
          color={isDue ? brand.ground : brand.accent}
        />
        <AppText
          role="heading"
          bold
          align="center"
          color={isDue ? brand.onAccent : brand.text}
          style={styles.destinationText}
        >
          {heading.length > ONE_LINE_LENGTH ? facts.join('\n') : heading}
        </AppText>
      </View>
      {there && (
        <AppText
          variant="small"
          align="center"
          color={isDue ? brand.onAccent : brand.accent}
          style={styles.there}
        >
          {wording.t('plan.timeThere', { time: there })}
        </AppText>
      )}
      {isDue ? <LeaveNow trip={trip} now={now} /> : <TimeLeft trip={trip} now={now} />}
    </View>
  );
}

type Props = { trip: Trip; now: Date };

function TimeLeft({ trip, now }: Props) {
  const { t, time } = useWording();
  const leavesTomorrow = isTomorrow(trip.departAt, now);
  return (
    <>
      <CountdownDigits departAt={trip.departAt} />
      <AppText align="center" color={brand.text} style={styles.at}>
        <Trans
          t={t}
          i18nKey={leavesTomorrow ? 'trip.tomorrowAt' : 'trip.at'}
          values={{ time: leavesTomorrow ? time(trip.departAt) : time(trip.departAt, now) }}
          components={{ accent: <AppText variant="figure" align="center" color={brand.accent} /> }}
        />
      </AppText>
      <DelayPill minutes={delayMin(trip)} />
    </>
  );
}

function LeaveNow({ trip, now }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { timeHereAndThere } = useDestinationClock(trip.destTimeZone, now);
  const arrival = timeHereAndThere(arrivalLeavingNow(trip.currentTravelSec, now));
  const isShort = useIsScreenShort();
  const reason = dueReason(trip, wording);
  useAnnouncement(t('trip.leaveNow'));
  return (
    <View accessible role="alert" style={styles.due}>
      <AppText variant="figure" align="center" color={brand.ground}>
        {APP_NAME}
      </AppText>
      <AppText
        variant="figure"
        align="center"
        color={brand.ground}
        allowFontScaling={false}
        style={isShort ? styles.leaveNowShort : styles.leaveNow}
      >
        {t('trip.leaveNow')}
      </AppText>
      {reason && (
        <AppText bold align="center" color={brand.onAccent}>
          {reason}
        </AppText>
      )}
      <AppText align="center" color={brand.onAccent}>
        {t('plan.arrivalLeavingNow', { time: arrival })}
      </AppText>
      <SparePill minutes={minutesToSpare(trip.arriveAt, trip.currentTravelSec, now)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: corner.sheet + space.lg,
  },
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
  },
  destinationText: { flexShrink: 1, fontSize: 18 },
  at: { fontSize: 20 },
  there: { marginTop: -space.md },
  due: { gap: space.sm },
  leaveNow: { fontSize: 52 },
  leaveNowShort: { fontSize: 40 },
});
