import { ActivityIndicator, View } from 'react-native';

import { corner, space, stylesHook, useIsTextLarge, usePalette } from '@/core/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export type NextStep = { label: string; onPress(): void };

export type StatusProps = {
  icon: IconName | 'loading';
  title: string;
  help?: string;
  nextStep?: NextStep;
  /** Puts the tile beside the words, for a view that shares its screen. */
  compact?: boolean;
};

/** Every empty, loading or failed view. */
export function StatusView({ icon, title, help, nextStep, compact }: StatusProps) {
  const styles = useStyles();
  const colors = usePalette();
  const isRow = !useIsTextLarge() && compact;
  const align = isRow ? 'left' : 'center';

  return (
    <View style={[styles.view, !compact && styles.roomy]}>
      <View style={[styles.message, isRow && styles.row]}>
        <View style={styles.tile}>
          {icon === 'loading' ? (
            <ActivityIndicator color={colors.action} />
          ) : (
            <Icon name={icon} size={28} />
          )}
        </View>
        <View style={styles.words}>
          <AppText role="heading" variant={compact ? 'body' : 'heading'} bold align={align}>
            {title}
          </AppText>
          {!!help && (
            <AppText variant="small" quiet align={align}>
              {help}
            </AppText>
          )}
        </View>
      </View>
      {nextStep && <Button {...nextStep} variant={compact ? 'outline' : 'primary'} />}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  view: { gap: space.md },
  roomy: { gap: space.xl, padding: space.xxl },
  message: { alignItems: 'center', gap: space.md },
  row: { flexDirection: 'row' },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: colors.actionTint,
  },
  words: { flexShrink: 1, gap: space.xs },
}));
