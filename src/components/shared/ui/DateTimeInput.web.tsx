import { useState, type CSSProperties } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { space, target } from '@/theme';
import { fonts, typography } from '@/typography';
import type { DateTimeInputProps } from './DateTimeInput';

// Without a last day, browsers accept years of six digits.
const LAST_DAY = '9999-12-31';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  onClear,
  min,
  max,
  children,
}: DateTimeInputProps) {
  const { colors } = useTheme();
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  function change(typed: string) {
    // A year passes through 0002, 0020 and 0202 as it is typed.
    const whole = typed !== '' && !(mode === 'date' && typed.startsWith('0'));
    setHalfTyped(whole ? null : typed);
    if (whole) onChange(typed);
    else if (typed === '') onClear?.();
  }

  return (
    <label style={ROW}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={halfTyped ?? value ?? ''}
        min={min}
        max={mode === 'date' ? (max ?? LAST_DAY) : undefined}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setHalfTyped(null)}
        style={{
          ...INPUT,
          color: value ? colors.text : colors.muted,
          fontFamily: value ? fonts.bold : fonts.regular,
        }}
      />
    </label>
  );
}

const ROW: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: space.sm,
  minWidth: 0,
};

const INPUT: CSSProperties = {
  minHeight: target.regular,
  minWidth: 72,
  padding: 0,
  border: 0,
  borderRadius: space.xs,
  background: 'none',
  fontSize: typography.body.fontSize,
};
