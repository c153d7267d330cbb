import { corner, space, stylesHook, usePalette } from '@/core/theme';
import { AppText, Icon, SideBySide, Tappable } from '@/shared/components';

import { SAVED_KINDS, type SavedKind } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';

type Props = {
  /** Makes the tiles a choice of one, rather than three actions. */
  chosen?: SavedKind;
  labelOf(kind: SavedKind): string;
  onPress(kind: SavedKind): void;
};

export function KindTiles({ chosen, labelOf, onPress }: Props) {
  const styles = useStyles();
  const colors = usePalette();

  return (
    <SideBySide style={styles.tiles}>
      {SAVED_KINDS.map((kind) => {
        const ink = kind === chosen ? colors.onAction : colors.action;
        return (
          <Tappable
            key={kind}
            role={chosen ? 'radio' : 'button'}
            aria-label={labelOf(kind)}
            aria-checked={chosen && kind === chosen}
            onPress={() => onPress(kind)}
            style={[styles.tile, kind === chosen && styles.chosen]}
          >
            <Icon name={KIND_ICONS[kind]} color={ink} />
            <AppText variant="caption" bold align="center" color={ink}>
              {labelOf(kind)}
            </AppText>
          </Tappable>
        );
      })}
    </SideBySide>
  );
}

const useStyles = stylesHook((colors) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.cautionTint,
  },
  chosen: { backgroundColor: colors.action },
}));
