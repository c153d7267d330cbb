import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { WordingProvider } from '@/core/i18n/wording';
import { NativeTimeWheel } from '@/phone/NativeTimeWheel';
import { wordingIn } from '@test/support/wording';

function pickerProps(wording, onChange = () => {}) {
  render(
    <WordingProvider value={wording}>
      <NativeTimeWheel value={{ hour: 18, minute: 10 }} minuteStep={1} onChange={onChange} />
    </WordingProvider>,
  );
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

test.each([
  ['en', true, 'hours=h23'],
  ['de', false, 'hours=h12'],
])(
  'in %s, with 24-hour time set to %s, the wheel is asked for %s',
  (language, uses24HourClock, cycle) => {
    expect(pickerProps(wordingIn(language, uses24HourClock)).locale).toContain(cycle);
  },
);

test('a turn reports the time that the wheel reads, whatever the phone’s zone', () => {
  const onChange = jest.fn();
  const { value, onValueChange } = pickerProps(wordingIn('en'), onChange);

  onValueChange({}, new Date(value.getTime() + 5 * 60_000));

  expect(onChange).toHaveBeenCalledWith({ hour: 18, minute: 15 });
});
