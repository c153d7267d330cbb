import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, usePalette } from '@/core/theme';
import { AppText, Card, DirectionView, Icon, Tappable } from '@/shared/components';

import { openEditor } from '../application/placeRoutes';
import type { Place } from '../domain/spot';
import { SpotRow } from './SpotRow';

// The swipeable measures its actions as if the direction were still the one at launch.
const LAUNCH_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

export function PlaceCard({ place, onDelete }: { place: Place; onDelete(): void }) {
  const styles = useStyles();
  const colors = usePalette();
  const { t, direction } = useWording();

  // VoiceOver has the row's own action instead.
  const deleteButton = () => (
    <Tappable aria-hidden onPress={onDelete} style={styles.delete}>
      <Icon name="trash-outline" color={colors.danger} />
      <AppText variant="caption" bold color={colors.danger}>
        {t('common.delete')}
      </AppText>
    </Tappable>
  );

  // The layer for the right-hand actions is invisible but on top, so it needs a target on the left too.
  const targetOverLeftButton = () => (
    <View style={[StyleSheet.absoluteFill, { direction: 'ltr', flexDirection: 'row' }]}>
      {deleteButton()}
    </View>
  );

  return (
    <Swipeable
      // The list recycles rows, and another place must not inherit an open Delete.
      key={`${place.id} ${direction}`}
      renderLeftActions={direction === 'rtl' ? deleteButton : undefined}
      renderRightActions={direction === 'ltr' ? deleteButton : targetOverLeftButton}
      containerStyle={[styles.swipeable, { direction: LAUNCH_DIRECTION }]}
    >
      <DirectionView>
        <Card>
          <SpotRow
            spot={place}
            endIcon="chevron-forward"
            onPress={() => openEditor({ id: place.id })}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete()
            }
            style={styles.row}
          />
        </Card>
      </DirectionView>
    </Swipeable>
  );
}

const useStyles = stylesHook((colors) => ({
  swipeable: { marginBottom: space.sm },
  row: { paddingVertical: space.md },
  delete: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.dangerTint,
  },
}));
