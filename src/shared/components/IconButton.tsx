import { ActivityIndicator } from 'react-native';

import { corner, FLOATING_SHADOW, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'bare' | 'round' | 'floating' | 'outline' | 'cream' | 'primary';
  disabled?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  /** What the button changes, which VoiceOver reads again after each tap. */
  spokenValue?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  disabled,
  isBusy,
  spokenValue,
}: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const ink = variant === 'primary' ? colors.onAction : colors.action;
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={spokenValue}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.bare, styles[variant], disabled && styles.disabled]}
    >
      {isBusy ? <ActivityIndicator color={ink} /> : <Icon name={icon} size={22} color={ink} />}
    </Tappable>
  );
}

const useStyles = stylesHook((colors) => ({
  bare: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  round: { borderRadius: corner.round, backgroundColor: colors.fill },
  floating: {
    borderRadius: corner.round,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: FLOATING_SHADOW,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  cream: { backgroundColor: colors.cautionTint },
  primary: { backgroundColor: colors.action },
  disabled: { opacity: 0.4 },
}));
