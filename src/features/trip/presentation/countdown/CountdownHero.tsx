import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { APP_NAME } from '@/core/identity';
import { brand, corner, space } from '@/core/theme';
import { isSameDay, MINUTE_MS } from '@/core/time';
import { useAnnouncement } from '@/core/useAnnouncement';
import { useTickingClock } from '@/core/useTickingClock';
import { isHomeOrWork } from '@/features/places/domain/spot';
import { KIND_ICONS } from '@/features/places/presentation/SpotRow';
import { AppText, Icon } from '@/shared/components';

import { arrivalLabel, destinationLabel } from '../../application/tripText';
import { arrivalLeavingNow } from '../../domain/departure';
import { delayMin, type Trip } from '../../domain/trip';
import { CountdownDigits } from './CountdownDigits';
import { DelayPill } from './DelayPill';

// A longer heading breaks between the place and the time, rather than inside either.
const ONE_LINE_LENGTH = 32;

export function CountdownHero({ trip }: { trip: Trip }) {
  const wording = useWording();
  const now = useTickingClock(MINUTE_MS);
  const isDue = trip.state === 'due';
  const facts = [destinationLabel(trip, wording), arrivalLabel(trip, wording)];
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
      {isDue ? <LeaveNow trip={trip} now={now} /> : <TimeLeft trip={trip} now={now} />}
    </View>
  );
}

type PartProps = { trip: Trip; now: Date };

function TimeLeft({ trip, now }: PartProps) {
  const { t, time } = useWording();
  return (
    <>
      <CountdownDigits departAt={trip.departAt} />
      <AppText align="center" color={brand.text} style={styles.at}>
        <Trans
          t={t}
          i18nKey={isSameDay(trip.departAt, now) ? 'trip.at' : 'trip.tomorrowAt'}
          values={{ time: time(trip.departAt) }}
          components={{ accent: <AppText variant="figure" align="center" color={brand.accent} /> }}
        />
      </AppText>
      <DelayPill minutes={delayMin(trip)} />
    </>
  );
}

function LeaveNow({ trip, now }: PartProps) {
  const { t, time } = useWording();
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
        style={styles.leaveNow}
      >
        {t('trip.leaveNow')}
      </AppText>
      <AppText align="center" color={brand.onAccent}>
        {t('plan.arrivalLeavingNow', { time: time(arrivalLeavingNow(trip.currentTravelSec, now)) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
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
  due: { gap: space.sm, paddingVertical: space.lg },
  leaveNow: { fontSize: 52 },
});
