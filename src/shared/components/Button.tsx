import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, space, TOUCH_SIZE, usePalette, type Palette } from '@/core/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const looks = (colors: Palette) => ({
  primary: { ground: colors.action, border: colors.action, ink: colors.onAction },
  outline: { ground: 'transparent', border: colors.outline, ink: colors.action },
  danger: { ground: 'transparent', border: colors.outline, ink: colors.danger },
  link: { ground: 'transparent', border: 'transparent', ink: colors.secondary },
  dangerLink: { ground: 'transparent', border: 'transparent', ink: colors.danger },
  disabled: { ground: colors.fill, border: colors.divider, ink: colors.secondary },
});

type Props = {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'outline' | 'danger' | 'link' | 'dangerLink';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icon, and takes no more taps. */
  isBusy?: boolean;
  /** Shares a row's spare width with its neighbours. */
  grows?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  grows,
}: Props) {
  const { ground, border, ink } = looks(usePalette())[disabled ? 'disabled' : variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        grows && styles.grows,
        { backgroundColor: ground, borderColor: border },
      ]}
    >
      {isBusy ? <ActivityIndicator color={ink} /> : icon && <Icon name={icon} color={ink} />}
      {/* Capped so that a pinned button never fills the screen. */}
      <AppText
        bold={!isLink}
        align="center"
        color={ink}
        maxFontSizeMultiplier={2}
        style={[styles.label, isLink && styles.link]}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  grows: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  label: { flexShrink: 1 },
  link: { fontSize: 14, textDecorationLine: 'underline' },
});
