import { View } from 'react-native';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook } from '@/core/theme';
import { AppText, Button, Icon, SideBySide, Tappable } from '@/shared/components';

import { spotDetail } from '../application/spotLabel';
import { usePinnedSpot } from '../application/usePinnedSpot';
import { SAVED_KINDS, type Spot } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';
import { useSaveAskingFirst } from './useSaveAskingFirst';

type Props = { pin: Point; offersSaving: boolean; onDone(spot: Spot): void };

export function PinPanel({ pin, offersSaving, onDone }: Props) {
  const styles = useStyles();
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
        <SideBySide style={styles.saveRow}>
          {SAVED_KINDS.map((kind) => (
            <Tappable
              key={kind}
              aria-label={t(`pin.saveAs.${kind}`)}
              onPress={() => save(spot, kind)}
              style={styles.save}
            >
              <Icon name={KIND_ICONS[kind]} />
              <AppText variant="caption" bold align="center">
                {t(`pin.saveAs.${kind}`)}
              </AppText>
            </Tappable>
          ))}
        </SideBySide>
      )}
      {question}
    </>
  );
}

const useStyles = stylesHook((colors) => ({
  label: { gap: space.xs, paddingBottom: space.xs },
  saveRow: { alignItems: 'stretch' },
  save: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.cautionTint,
  },
}));
