import { twoDigits } from '@/core/i18n/wording';
import type { TimeWheelProps } from '@/core/services/views';

/** Always 24-hour. Click a neighbouring number, or type in the middle one. */
export function DrawnWheel({ value, minuteStep, onChange }: TimeWheelProps) {
  return (
    <div className="wheel" dir="ltr">
      <Column
        name="Hour"
        value={value.hour}
        count={24}
        step={1}
        onChange={(hour) => onChange({ ...value, hour })}
      />
      <Column
        name="Minute"
        value={value.minute}
        count={60}
        step={minuteStep}
        onChange={(minute) => onChange({ ...value, minute })}
      />
    </div>
  );
}

type ColumnProps = {
  name: string;
  value: number;
  count: number;
  step: number;
  onChange(value: number): void;
};

function Column({ name, value, count, step, onChange }: ColumnProps) {
  const wrapped = (number: number) => ((Math.trunc(number) % count) + count) % count;

  function neighbour(offset: number) {
    const number = wrapped(value + offset * step);
    return <span onClick={() => onChange(number)}>{twoDigits(number)}</span>;
  }

  return (
    <div>
      {neighbour(-2)}
      {neighbour(-1)}
      <input
        aria-label={name}
        type="number"
        step={step}
        value={twoDigits(value)}
        onChange={({ target }) => onChange(wrapped(Number(target.value)))}
      />
      {neighbour(1)}
      {neighbour(2)}
    </div>
  );
}
