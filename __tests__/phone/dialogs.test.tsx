import { render, screen } from '@testing-library/react-native';
import { phoneMomentPicker } from '../../src/phone/momentPicker';
import { phoneShareSheet } from '../../src/phone/shareSheet';

const value = new Date(2027, 0, 8, 9);
const picked = new Date(2027, 0, 8, 17, 30);

async function showPicker(os) {
  const library = {
    default: jest.fn(() => null),
    DateTimePickerAndroid: {
      open: jest.fn(),
      // As it does once the activity is gone.
      dismiss: jest.fn(() => Promise.reject(new Error('E_NO_ACTIVITY'))),
    },
  };
  const Picker = phoneMomentPicker(library, os);
  const props = {
    onPick: jest.fn(),
    onError: jest.fn(),
    renderRow: jest.fn(way => way.control ?? null),
  };
  await render(
    <Picker mode="time" label="Time" value={value} colors={{}} {...props} />,
  );
  return {
    ...library.DateTimePickerAndroid,
    ...props,
    Control: library.default,
  };
}

test('Android’s time dialog opens on a tap, and closes with its row', async () => {
  const { open, dismiss, onPick, onError, renderRow } =
    await showPicker('android');
  expect(open).not.toHaveBeenCalled();
  renderRow.mock.lastCall[0].open();

  const [dialog] = open.mock.lastCall;
  expect(dialog).toMatchObject({ mode: 'time', value, onError });
  dialog.onValueChange({ nativeEvent: {} }, picked);
  expect(onPick).toHaveBeenCalledWith(picked);

  expect(dismiss).not.toHaveBeenCalled();
  await screen.unmount();
  expect(dismiss).toHaveBeenCalledWith('time');
});

test('iOS puts its own named control in the row', async () => {
  const { Control, onPick } = await showPicker('ios');
  const [control] = Control.mock.lastCall;
  expect(control).toMatchObject({ value, accessibilityLabel: 'Time' });
  control.onValueChange({ nativeEvent: {} }, picked);
  expect(onPick).toHaveBeenCalledWith(picked);
});

test('a shared note’s subject goes where each system looks for it', async () => {
  const share = jest.fn(async () => ({ action: 'dismissedAction' }));
  await phoneShareSheet({ share }).offer({ subject: 'Plan', text: 'milk' });
  expect(share).toHaveBeenCalledWith(
    { title: 'Plan', message: 'milk' },
    { subject: 'Plan' },
  );
});
