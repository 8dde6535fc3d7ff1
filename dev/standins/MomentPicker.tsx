import { useState, type ReactElement } from 'react';
import type { MomentPickerProps } from '../../src/ports/momentPicker';

export function BrowserMomentPicker({
  mode,
  label,
  value,
  colors,
  onPick,
  renderRow,
}: MomentPickerProps): ReactElement {
  // A half-typed date has no value, and must not be overwritten by the last whole one.
  const [typed, setTyped] = useState<string | null>(null);
  const wall = new Date(value.getTime() - value.getTimezoneOffset() * 60_000);
  const date = wall.toISOString().slice(0, 10);
  const time = wall.toISOString().slice(11, 16);

  function change(text: string): void {
    setTyped(text);
    const picked = new Date(
      mode === 'date' ? `${text}T${time}` : `${date}T${text}`,
    );
    if (picked.getFullYear() >= 1970) onPick(picked);
  }

  return renderRow({
    control: (
      <input
        type={mode}
        aria-label={label}
        value={typed ?? (mode === 'date' ? date : time)}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={event => change(event.target.value)}
        onBlur={() => setTyped(null)}
        style={{ ...field, color: colors.text }}
      />
    ),
  });
}

const field = {
  height: 48,
  marginBlock: -8,
  padding: 0,
  border: 0,
  background: 'none',
  font: '16px Roboto, system-ui, sans-serif',
  colorScheme: 'light dark',
};
