import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, usePalette } from '@/core/theme';
import { AppText, Icon, SideBySide, Tappable } from '@/shared/components';

import { SAVED_KINDS, type SavedKind } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';

export function KindChooser({
  value,
  onChange,
}: {
  value: SavedKind;
  onChange(kind: SavedKind): void;
}) {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useWording();

  return (
    <View role="radiogroup" style={styles.chooser}>
      <AppText variant="small" bold>
        {t('editor.kind')}
      </AppText>
      <SideBySide style={styles.options}>
        {SAVED_KINDS.map((kind) => {
          const isChosen = kind === value;
          const ink = isChosen ? colors.onAction : colors.action;
          return (
            <Tappable
              key={kind}
              role="radio"
              aria-label={t(`kind.${kind}`)}
              aria-checked={isChosen}
              onPress={() => onChange(kind)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              <Icon name={KIND_ICONS[kind]} color={ink} />
              <AppText variant="small" bold align="center" color={ink}>
                {t(`kind.${kind}`)}
              </AppText>
            </Tappable>
          );
        })}
      </SideBySide>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  chooser: { gap: space.sm },
  options: { alignItems: 'stretch' },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: colors.action },
}));
