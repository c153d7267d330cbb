import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useWording } from '@/core/i18n/wording';
import { space, TOUCH_SIZE, usePalette } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useIsVisible } from '@/core/useIsVisible';
import { useTickingClock } from '@/core/useTickingClock';
import { spotLabel } from '@/features/places/application/spotLabel';
import { useTrafficBar } from '@/features/traffic/application/useTrafficBar';
import { TrafficBar } from '@/features/traffic/presentation/TrafficBar';
import { AppText, Card, IconButton } from '@/shared/components';

import { useTrip } from '../../application/tripStore';
import { routeOf, type Trip } from '../../domain/trip';
import { DriveFacts } from '../DriveFacts';
import { FailureBanner } from '../FailureBanner';

export function DriveCard({ trip }: { trip: Trip }) {
  const { t } = useWording();
  const isChecking = useTrip((trips) => trips.isChecking);
  const failure = useTrip((trips) => trips.checkFailure);
  const recheck = useTrip((trips) => trips.recheck);
  const setLevels = useTrip((trips) => trips.setLevels);
  const { statuses, isSettled } = useTrafficBar(routeOf(trip), trip.arriveAt, useIsVisible());

  // The Live Activity gets each finished bar, rather than an update for each segment.
  useEffect(() => {
    if (isSettled && !shallow(statuses, trip.levels)) void setLevels(statuses);
  });
  const now = useTickingClock(MINUTE_MS);
  const drive = {
    travelSec: trip.currentTravelSec,
    basis: trip.basis,
    checkedAt: trip.lastCheckedAt,
  };
  const canRecheck = trip.state === 'active';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <DriveFacts drive={drive} now={now} align="left" />
        {canRecheck && <RefreshButton isChecking={isChecking} onPress={recheck} />}
      </View>
      {canRecheck && failure && <FailureBanner failure={failure} onRetry={recheck} />}
      <TrafficBar statuses={statuses} />
      {trip.originKind !== 'current' && (
        <AppText variant="caption" quiet>
          {t('plan.startingFrom', {
            place: spotLabel({ kind: trip.originKind, name: trip.originLabel }, t),
          })}
        </AppText>
      )}
    </Card>
  );
}

function RefreshButton({ isChecking, onPress }: { isChecking: boolean; onPress(): void }) {
  const colors = usePalette();
  const { t } = useWording();
  if (isChecking)
    return (
      <ActivityIndicator
        aria-label={t('plan.checking')}
        color={colors.action}
        style={styles.spinner}
      />
    );
  return <IconButton icon="refresh" variant="bare" label={t('drive.refresh')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  spinner: { width: TOUCH_SIZE, height: TOUCH_SIZE },
});
