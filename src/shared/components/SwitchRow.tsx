import { StyleSheet, Switch, View, type StyleProp, type ViewStyle } from 'react-native';

import { space, usePalette } from '@/core/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  label: string;
  help?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
  style?: StyleProp<ViewStyle>;
};

export function SwitchRow({ label, help, icon, isOn, onChange, style }: Props) {
  const colors = usePalette();
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <AppText accessible={false} style={styles.label}>
          {label}
        </AppText>
        {!!help && (
          <AppText accessible={false} variant="caption" quiet>
            {help}
          </AppText>
        )}
      </View>
      <Switch
        // Switch does not pass `aria-label` on to iOS.
        accessibilityLabel={label}
        accessibilityHint={help}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.action }}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 1 },
  label: { fontWeight: '500' },
  switch: { alignSelf: 'center' },
});
