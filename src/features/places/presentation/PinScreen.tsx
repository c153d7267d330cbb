import { Redirect, router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { brand, corner, space, stylesHook } from '@/core/theme';
import { useIsVisible } from '@/core/useIsVisible';
import { AppText, Button, DirectionView, MapOverlay, Sheet } from '@/shared/components';

import { useLocation } from '../application/location';
import { usePickParams, type PickParams } from '../application/placeRoutes';
import { useOpeningFrame } from '../application/useOpeningFrame';
import { PinPanel } from './PinPanel';
import type { OnPickTripEnd } from './usePick';

type Props = { onPickTripEnd: OnPickTripEnd };

export function PinScreen(props: Props) {
  const params = usePickParams();
  return params ? <PinMap {...props} params={params} /> : <Redirect href="/" />;
}

function PinMap({ params, onPickTripEnd }: Props & { params: PickParams }) {
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const { MapView } = useServices();
  const { lat, lon } = params;
  const place = useMemo(
    () => (lat === undefined || lon === undefined ? null : { lat, lon }),
    [lat, lon],
  );
  const driver = useLocation({ isVisible: useIsVisible(), asks: !place }).point;
  const frame = useOpeningFrame(place ?? driver);
  const [centre, setCentre] = useState<Point | null>(null);
  const [pin, setPin] = useState<Point | null>(place);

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
          {pin && <PinPanel pin={pin} params={params} onPickTripEnd={onPickTripEnd} />}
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
