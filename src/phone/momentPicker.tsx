import type * as Library from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import type { MomentPicker, MomentPickerProps } from '../ports/momentPicker';

export function phoneMomentPicker(
  { default: Picker, DateTimePickerAndroid }: typeof Library,
  os: string,
): MomentPicker {
  // As a component, Android's dialog would reopen whenever a callback changed.
  function DialogPicker(props: MomentPickerProps) {
    const { mode, value, onPick, onError, renderRow } = props;
    // It is a window of its own, which would outlast its sheet and even stand over the lock's gate.
    useEffect(
      () => () => void DateTimePickerAndroid.dismiss(mode).catch(() => false),
      [mode],
    );
    return renderRow({
      open: () =>
        DateTimePickerAndroid.open({
          mode,
          value,
          onValueChange: (_event, picked) => onPick(picked),
          onError,
        }),
    });
  }

  function CompactPicker(props: MomentPickerProps) {
    const { mode, label, value, colors, onPick, renderRow } = props;
    return renderRow({
      control: (
        <Picker
          mode={mode}
          display="compact"
          value={value}
          accentColor={colors.primary}
          accessibilityLabel={label}
          onValueChange={(_event, picked) => onPick(picked)}
        />
      ),
    });
  }

  return os === 'android' ? DialogPicker : CompactPicker;
}
