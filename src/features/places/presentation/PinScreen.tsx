import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { brand, corner, space, stylesHook } from '@/core/theme';
import { AppText, Button, DirectionView, MapOverlay, Sheet } from '@/shared/components';

import { useDriverPoint, useOpeningFrame, usePickRequest } from '../application/hooks';
import { isTripEnd, type PickRequest } from '../application/pickRequest';
import type { Spot } from '../domain/spot';
import { PinPanel } from './PinPanel';

export function PinScreen() {
  const request = usePickRequest();
  return request ? <PinMap request={request} /> : <Redirect href="/" />;
}

function PinMap({ request: { purpose, onPick } }: { request: PickRequest }) {
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const { over } = useLocalSearchParams<{ over?: 'picker' }>();
  const { MapView } = useServices();
  const frame = useOpeningFrame();
  const driver = useDriverPoint();
  const [centre, setCentre] = useState<Point | null>(null);
  const [pin, setPin] = useState<Point | null>(null);

  function finish(spot: Spot) {
    router.dismiss(over === 'picker' ? 2 : 1);
    onPick(spot);
  }

  return (
    <DirectionView style={styles.screen}>
      <MapView
        frame={frame}
        start={driver}
        destination={pin}
        onLongPress={setPin}
        onCentreChange={setCentre}
      />
      <MapOverlay onBack={router.back}>
        <View style={styles.hint}>
          <AppText variant="small" bold color={brand.text} maxFontSizeMultiplier={1.5}>
            {t('pin.hint')}
          </AppText>
        </View>
      </MapOverlay>
      <Sheet style={styles.sheet}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.panel, { paddingBottom: Math.max(bottom, space.lg) }]}
        >
          {pin && (
            <PinPanel
              pin={pin}
              offersSaving={isTripEnd(purpose) || purpose === 'add'}
              onDone={finish}
            />
          )}
          <Button
            variant={pin ? 'link' : 'outline'}
            label={t('pin.atCentre')}
            disabled={!centre}
            onPress={() => setPin(centre)}
          />
        </ScrollView>
      </Sheet>
    </DirectionView>
  );
}

const useStyles = stylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.sheet,
    backgroundColor: brand.ground,
    pointerEvents: 'none',
  },
  sheet: { maxHeight: '55%' },
  panel: { gap: space.sm, paddingHorizontal: space.lg },
}));
