import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ChangeEvent, useState } from 'react';
import type { DateTimeInputProps } from '../../../apps/mobile/src/platform';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimeInput({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps) {
  // Typing passes through values that a phone's picker cannot produce. The app never sees them.
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setInvalidText(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(parse(target.value, inputFormat, value));
  }

  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={accessibilityLabel}
      required
      value={invalidText ?? format(value, inputFormat)}
      min={mode === 'date' ? '1970-01-01' : undefined}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={handleChange}
      onBlur={() => setInvalidText(null)}
    />
  );
}
