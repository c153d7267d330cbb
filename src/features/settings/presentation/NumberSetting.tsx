import { StyleSheet } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { Stepper } from '@/shared/components';

import { usePreferences, useSettings } from '../application/settingsStore';
import { RANGES } from '../domain/preferences';

type Props = {
  name: keyof typeof RANGES;
  label: string;
  /** The stored unit. Seconds are shown as minutes. */
  unit: 'minutes' | 'seconds' | 'percent';
};

export function NumberSetting({ name, label, unit }: Props) {
  const { t, spokenDuration } = useWording();
  const change = useSettings((settings) => settings.change);
  const value = usePreferences()[name];
  const minutes = unit === 'seconds' ? Math.round(value / 60) : value;
  const percent = unit === 'percent' ? t('settings.percent', { value }) : null;

  return (
    <Stepper
      label={label}
      value={value}
      range={RANGES[name]}
      shown={percent ?? t('time.short.minutes', { count: minutes })}
      spoken={percent ?? spokenDuration(minutes)}
      onChange={(next) => change({ [name]: next })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
