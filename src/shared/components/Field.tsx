import { TextInput, View, type TextInputProps } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = TextInputProps & {
  label: string;
  /** With an icon, the label is the placeholder rather than a line above. */
  icon?: IconName;
  error?: string | null;
};

export function Field({ label, icon, error, ...input }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const { direction } = useWording();

  return (
    <View style={styles.field}>
      {!icon && (
        <AppText aria-hidden variant="small" bold>
          {label}
        </AppText>
      )}
      <View style={[styles.box, !icon && styles.outlined, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColor={colors.secondary}
          clearButtonMode="while-editing"
          {...input}
          // Unlike Text, an input does not take its alignment from the layout's direction.
          style={[styles.input, { textAlign: direction === 'rtl' ? 'right' : 'left' }]}
        />
      </View>
      {!!error && (
        <AppText role="alert" variant="small" color={colors.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.fill,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  invalid: { borderWidth: 1, borderColor: colors.danger },
  input: { flex: 1, minHeight: TOUCH_SIZE, fontSize: 16, color: colors.text },
}));
