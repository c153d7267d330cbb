import { StyleSheet, View } from 'react-native';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { AppText, Button } from '@/shared/components';

import { isTripEnd, type PickParams } from '../application/placeRoutes';
import { spotDetail, spotLabel } from '../application/spotLabel';
import { useAddress } from '../application/useAddress';
import { pinSpot, withAddress } from '../domain/spot';
import { KindTiles } from './KindTiles';
import { usePick, type OnPickTripEnd } from './usePick';

type Props = { pin: Point; params: PickParams; onPickTripEnd: OnPickTripEnd };

/** A pin is usable at once. Its address follows. */
export function PinPanel({ pin, params, onPickTripEnd }: Props) {
  const { t } = useWording();
  const { data: found, isFetching } = useAddress(pin);
  const spot = found ? withAddress(pinSpot(pin), found) : pinSpot(pin);
  const { pick, saveAndPick, dialog } = usePick(params, onPickTripEnd);
  const offersSaving = isTripEnd(params.target) || params.target === 'add';

  return (
    <>
      <View accessible style={styles.label}>
        <AppText variant="heading">{spotLabel(spot, t)}</AppText>
        <AppText variant="small" quiet>
          {isFetching ? t('pin.labelling') : spotDetail(spot)}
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
