import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { isSamePlace } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { space, usePalette } from '@/core/theme';
import { MINUTE_MS, wholeMinutes } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { usePlaceList } from '@/features/places/application/placesStore';
import { spotLabel } from '@/features/places/application/spotLabel';
import { savedInOrder } from '@/features/places/domain/placeList';
import type { Place } from '@/features/places/domain/spot';
import { useIsStale } from '@/features/traffic/application/useIsStale';
import { isDistant } from '@/features/traffic/domain/bar';
import { TrafficBar, TrafficSummary } from '@/features/traffic/presentation/TrafficBar';
import { AppText, Button, Card, IconButton } from '@/shared/components';

import { useTrip } from '../../application/tripStore';
import { useTripBar } from '../../application/useTripBar';
import { secondStartOf, startOf, type Trip } from '../../domain/trip';
import { Facts } from './Facts';
import { FailureBanner } from './FailureBanner';

function whereTheDriveStarts(trip: Trip, places: Place[], t: TFunction): string {
  if (trip.driveFrom) return t('drive.fromHere');
  const start =
    trip.originKind === 'current'
      ? savedInOrder(places).find((place) => isSamePlace(place, startOf(trip)))
      : { kind: trip.originKind, name: trip.originLabel };
  if (start) return t('drive.from', { place: spotLabel(start, t) });
  return t(secondStartOf(trip) ? 'drive.fromPlannedStart' : 'drive.fromHere');
}

export function DriveCard({ trip }: { trip: Trip }) {
  const colors = usePalette();
  const { t, time, dotted, duration, spokenDuration } = useWording();
  const places = usePlaceList();
  const isChecking = useTrip((trips) => trips.isChecking);
  const failure = useTrip((trips) => trips.checkFailure);
  const recheck = useTrip((trips) => trips.recheck);
  const startFromHere = useTrip((trips) => trips.startFromHere);
  const { statuses } = useTripBar(trip);
  const now = useTickingClock(MINUTE_MS);
  const isStale = useIsStale(trip.lastCheckedAt);

  const lengths = (inWords: typeof duration) => [
    t('drive.length', { duration: inWords(wholeMinutes(trip.currentTravelSec)) }),
    t('drive.buffer', { duration: inWords(trip.bufferMin) }),
  ];
  const sources = [
    whereTheDriveStarts(trip, places, t),
    t(`drive.${trip.basis}`),
    t('drive.lastChecked', { time: time(trip.lastCheckedAt, now) }),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.facts}>
          <Facts bold facts={lengths(duration)} aria-label={dotted(...lengths(spokenDuration))} />
          <Facts variant="caption" quiet facts={sources} />
          {isStale && (
            <AppText variant="caption" bold color={colors.caution}>
              {t('drive.stale')}
            </AppText>
          )}
        </View>
        <IconButton
          icon="refresh"
          variant="bare"
          label={t('drive.refresh')}
          isBusy={isChecking}
          onPress={recheck}
        />
      </View>
      {failure && <FailureBanner failure={failure} onRetry={recheck} />}
      <TrafficBar statuses={statuses} isDimmed={isDistant(trip.departAt, now)} />
      <TrafficSummary statuses={statuses} />
      {secondStartOf(trip) && !trip.driveFrom && (
        <Button
          variant="outline"
          icon="locate-outline"
          label={t('drive.startFromHere')}
          onPress={startFromHere}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.md },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.sm },
  facts: { flex: 1, gap: 1 },
});
