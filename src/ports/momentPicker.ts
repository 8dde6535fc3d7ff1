import type { ComponentType, ReactElement } from 'react';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  colors: { readonly text: string; readonly primary: string };
  /** Only the local date or the local time of `picked` counts, as `mode` says. */
  onPick: (picked: Date) => void;
  onError: () => void;
  /** Draws the row, which either opens a dialog or holds the system's own control. */
  renderRow: (
    way: { open: () => void } | { control: ReactElement },
  ) => ReactElement;
}

export type MomentPicker = ComponentType<MomentPickerProps>;
