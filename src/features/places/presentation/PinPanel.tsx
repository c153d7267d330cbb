import { StyleSheet, View } from 'react-native';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { AppText, Button } from '@/shared/components';

import { spotDetail } from '../application/spotLabel';
import { usePinnedSpot } from '../application/usePinnedSpot';
import type { Spot } from '../domain/spot';
import { KindTiles } from './KindTiles';
import { useSaveAskingFirst } from './useSaveAskingFirst';

type Props = { pin: Point; offersSaving: boolean; onDone(spot: Spot): void };

export function PinPanel({ pin, offersSaving, onDone }: Props) {
  const { t } = useWording();
  const { spot, isLabelling } = usePinnedSpot(pin);
  const { save, question } = useSaveAskingFirst(onDone);

  return (
    <>
      <View accessible style={styles.label}>
        <AppText variant="heading">{spot.name}</AppText>
        <AppText variant="small" quiet>
          {isLabelling ? t('pin.labelling') : spotDetail(spot)}
        </AppText>
      </View>
      <Button label={t('pin.confirm')} onPress={() => onDone(spot)} />
      {offersSaving && (
        <KindTiles
          labelOf={(kind) => t(`pin.saveAs.${kind}`)}
          onPress={(kind) => save(spot, kind)}
        />
      )}
      {question}
    </>
  );
}

const styles = StyleSheet.create({ label: { gap: space.xs, paddingBottom: space.xs } });
