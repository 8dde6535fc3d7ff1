import { View } from 'react-native';

/** A test picks with `fireEvent(screen.getByLabelText('Time'), 'pick', date)`. */
export function FakeMomentPicker({ label, value, onPick, renderRow }) {
  return renderRow({
    control: <View aria-label={label} value={value} onPick={onPick} />,
  });
}
