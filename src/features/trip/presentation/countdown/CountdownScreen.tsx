import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brand, space } from '@/core/theme';
import { Sheet } from '@/shared/components';

import type { Trip } from '../../domain/trip';
import { CountdownHero } from './CountdownHero';
import { DriveCard } from './DriveCard';
import { TripButtons } from './TripButtons';
import { TripNotices } from './TripNotices';

const DOUBLE_TAP_MS = 500;

export function CountdownScreen({ trip }: { trip: Trip }) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDue = trip.state === 'due';

  // Cancel appears where Start was, and must not catch the second half of a double tap.
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, backgroundColor: isDue ? brand.accent : brand.ground },
      ]}
    >
      {isFocused && <StatusBar style={isDue ? 'dark' : 'light'} />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <CountdownHero trip={trip} />
        <Sheet style={styles.sheet}>
          <TripNotices trip={trip} />
          <DriveCard trip={trip} />
          <View style={[styles.buttons, !acceptsTaps && styles.untouchable]}>
            <TripButtons trip={trip} />
          </View>
        </Sheet>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: { gap: space.sm, paddingHorizontal: space.lg },
  buttons: { gap: space.sm, paddingTop: space.xs },
  untouchable: { pointerEvents: 'none' },
});
