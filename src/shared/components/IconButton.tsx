import { corner, FLOATING_SHADOW, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'bare' | 'round' | 'floating' | 'outline' | 'cream' | 'primary';
  disabled?: boolean;
  /** What the button changes, which VoiceOver reads again after each tap. */
  spokenValue?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  disabled,
  spokenValue,
}: Props) {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={spokenValue}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.bare, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={variant === 'primary' ? colors.onAction : colors.action} />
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
