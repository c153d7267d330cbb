import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { brand, corner, space } from '@/core/theme';
import { AppText, Icon, Sheet, Tappable } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import type { Trip } from '../../domain/trip';
import { CountdownHero } from './CountdownHero';
import { DriveCard } from './DriveCard';
import { LockedChecks } from './LockedChecks';
import { TripButtons } from './TripButtons';
import { TripNotices } from './TripNotices';

export function CountdownScreen({ trip }: { trip: Trip }) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDue = trip.state === 'due';

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, backgroundColor: isDue ? brand.accent : brand.ground },
      ]}
    >
      {isFocused && <StatusBar style={isDue ? 'dark' : 'light'} />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <EditButton trip={trip} />
        <CountdownHero trip={trip} />
        <Sheet style={styles.sheet}>
          {!isDue && <TripNotices trip={trip} />}
          {!isDue && <LockedChecks trip={trip} />}
          <DriveCard trip={trip} />
          <TripButtons trip={trip} />
        </Sheet>
      </ScrollView>
    </View>
  );
}

function EditButton({ trip }: { trip: Trip }) {
  const { t } = useWording();
  const editTrip = usePlanner((planner) => planner.editTrip);
  const isDue = trip.state === 'due';
  const ink = isDue ? brand.onAccent : brand.text;

  return (
    <Tappable
      aria-label={t('common.edit')}
      hitSlop={space.xs}
      onPress={() => editTrip(trip)}
      style={[styles.edit, { backgroundColor: isDue ? brand.accentRaised : brand.raised }]}
    >
      <Icon name="create-outline" size={18} color={ink} />
      <AppText bold color={ink} maxFontSizeMultiplier={1.5}>
        {t('common.edit')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: { gap: space.sm, paddingHorizontal: space.lg },
  edit: {
    minHeight: 40,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: corner.round,
  },
});
