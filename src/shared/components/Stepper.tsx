import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SideBySide } from './SideBySide';

type Props = {
  label: string;
  help?: string;
  value: number;
  range: { min: number; max: number; step: number };
  shown: string;
  spoken: string;
  onChange(value: number): void;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({ label, help, value, range, shown, spoken, onChange, style }: Props) {
  const { t } = useWording();
  return (
    <SideBySide style={style}>
      <View style={styles.words}>
        <AppText style={styles.label}>{label}</AppText>
        {!!help && (
          <AppText variant="caption" quiet>
            {help}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          variant="outline"
          label={t('common.decrease', { name: label })}
          spokenValue={spoken}
          disabled={value <= range.min}
          onPress={() => onChange(Math.max(range.min, value - range.step))}
        />
        <AppText
          aria-label={spoken}
          variant="figure"
          align="center"
          maxFontSizeMultiplier={2}
          style={styles.value}
        >
          {shown}
        </AppText>
        <IconButton
          icon="add"
          variant="outline"
          label={t('common.increase', { name: label })}
          spokenValue={spoken}
          disabled={value >= range.max}
          onPress={() => onChange(Math.min(range.max, value + range.step))}
        />
      </View>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  label: { fontWeight: '500' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  value: { minWidth: 76, fontSize: 18 },
});
