import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWording } from '@/core/i18n/wording';
import { space, TOUCH_SIZE, usePalette } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { spotLabel } from '@/features/places/application/spotLabel';
import { barFor } from '@/features/traffic/domain/bar';
import { TrafficBar } from '@/features/traffic/presentation/TrafficBar';
import { AppText, Card, IconButton } from '@/shared/components';

import { useTrips } from '../../application/hooks';
import { routeOf, type Trip } from '../../domain/trip';
import { DriveFacts } from '../DriveFacts';
import { FailureBanner } from '../FailureBanner';

export function DriveCard({ trip }: { trip: Trip }) {
  const { t } = useWording();
  const { countdown } = useTrips();
  const { isChecking, failure } = useStore(countdown.check);
  const { statuses } = barFor(routeOf(trip), useStore(countdown.bar));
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
        {canRecheck && <RefreshButton isChecking={isChecking} onPress={countdown.refresh} />}
      </View>
      {canRecheck && failure && <FailureBanner failure={failure} onRetry={countdown.refresh} />}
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
