import { StyleSheet, View } from 'react-native';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { AppText, Button } from '@/shared/components';

import { isTripEnd, type PickParams } from '../application/placeRoutes';
import { spotDetail } from '../application/spotLabel';
import { usePinnedSpot } from '../application/usePinnedSpot';
import { KindTiles } from './KindTiles';
import { usePick, type OnPickTripEnd } from './usePick';

type Props = { pin: Point; params: PickParams; onPickTripEnd: OnPickTripEnd };

export function PinPanel({ pin, params, onPickTripEnd }: Props) {
  const { t } = useWording();
  const { spot, isLabelling } = usePinnedSpot(pin);
  const { pick, saveAndPick, dialog } = usePick(params, onPickTripEnd);
  const offersSaving = isTripEnd(params.target) || params.target === 'add';

  return (
    <>
      <View accessible style={styles.label}>
        <AppText variant="heading">{spot.name}</AppText>
        <AppText variant="small" quiet>
          {isLabelling ? t('pin.labelling') : spotDetail(spot)}
        </AppText>
      </View>
      <Button label={t('pin.confirm')} onPress={() => pick(spot)} />
      {offersSaving && (
        <KindTiles
          labelOf={(kind) => t(`pin.saveAs.${kind}`)}
          onPress={(kind) => saveAndPick(spot, kind)}
        />
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ label: { gap: space.xs, paddingBottom: space.xs } });
