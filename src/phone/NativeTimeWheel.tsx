import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import type { TimeWheelProps } from '@/core/services/views';
import { utcTimeOfDay } from '@/core/time';

export function NativeTimeWheel({ value, minuteStep, onChange }: TimeWheelProps) {
  const { language, uses24HourClock } = useWording();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      // The wheel jumps whenever its value changes. One fixed day in UTC keeps the value still,
      // and has no clock change to skip an hour.
      value={new Date(Date.UTC(2001, 0, 15, value.hour, value.minute))}
      timeZoneName="GMT"
      onValueChange={(_event, date) => onChange(utcTimeOfDay(date))}
      minuteInterval={minuteStep}
      // iOS takes the hour cycle from the locale. A 24-hour wheel has no words to translate.
      locale={uses24HourClock ? 'en_GB@hours=h23' : `${language}@hours=h12;numbers=latn`}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { flex: 1, alignSelf: 'center' } });
