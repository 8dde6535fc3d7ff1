import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { StrictMode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { Menu } from '../../src/components/Menu';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';
import { FeedbackProvider, useFeedback } from '../../src/context/feedback';
import { createI18n } from '../../src/i18n';
import { StorageFull } from '../../src/store/errors';
import { themes } from '../../src/theme';

const i18n = createI18n('en-GB');
const wrapper = ({ children }) => (
  <StrictMode>
    <I18nextProvider i18n={i18n}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </I18nextProvider>
  </StrictMode>
);
const press = name =>
  fireEvent.press(screen.getByRole(/button|menuitem/, { name }));

function Go({ run }) {
  const feedback = useFeedback();
  return <Button label="Go" onPress={() => void run(feedback)} />;
}

afterEach(() => jest.useRealTimers());

test("a menu's action runs once, after the menu has gone", async () => {
  const itemsOnScreen = [];
  const onPress = () =>
    itemsOnScreen.push(screen.queryAllByRole('menuitem').length);
  await render(
    <Menu label="More" items={[{ icon: 'pin', label: 'Pin', onPress }]} />,
    { wrapper },
  );
  await press('More');
  await press('Pin');
  await press('More');
  await fireEvent.press(screen.getByTestId('backdrop'));
  expect(screen.queryByText('Pin')).toBeNull();
  expect(itemsOnScreen).toEqual([0]);
});

test('a question asked over a sheet is drawn inside it, and Back answers no', async () => {
  const answered = jest.fn();
  const onClose = jest.fn();
  await render(
    <Sheet visible title="Sheet" onClose={onClose}>
      <Go
        run={({ confirm }) =>
          confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(answered)
        }
      />
    </Sheet>,
    { wrapper },
  );
  await press('Go');
  await fireEvent(
    within(screen.getByLabelText('Sheet')).getByLabelText('Sure?'),
    'requestClose',
  );
  await press('Go');
  await press('Yes');
  expect(answered.mock.calls).toEqual([[false], [true]]);
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast is announced, shows above a dialog, outlives it and then goes', async () => {
  jest.useFakeTimers();
  const message = "Couldn't save – storage full";
  const dialog = visible => (
    <Dialog visible={visible} title="Dialog" onClose={jest.fn()}>
      <Go
        run={({ attempt }) => attempt(() => Promise.reject(new StorageFull()))}
      />
    </Dialog>
  );
  await render(dialog(true), { wrapper });
  await press('Go');
  expect(
    within(screen.getByLabelText('Dialog')).getByText(message),
  ).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    message,
  );
  await screen.rerender(dialog(false));
  expect(screen.getByText(message)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText(message)).toBeNull();
});

test('a long toast stays for long enough to be read', async () => {
  jest.useFakeTimers();
  const message = 'word '.repeat(20).trim();
  await render(<Go run={({ toast }) => toast(message)} />, { wrapper });
  await press('Go');
  await act(() => jest.advanceTimersByTime(7000));
  expect(screen.getByText(message)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText(message)).toBeNull();
});

test('a question that a double tap asks twice is shown once', async () => {
  const answered = jest.fn();
  await render(
    <Go
      run={({ confirm }) =>
        confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(answered)
      }
    />,
    { wrapper },
  );
  await press('Go');
  await press('Go');
  await press('Yes');
  expect(screen.queryByText('Sure?')).toBeNull();
  expect(answered.mock.calls).toEqual([[false], [true]]);
});

test('a tap outside does not close a dialog that holds input', async () => {
  const onClose = jest.fn();
  await render(<Dialog visible holdsInput title="Name" onClose={onClose} />, {
    wrapper,
  });
  await fireEvent.press(screen.getByTestId('backdrop'));
  expect(onClose).not.toHaveBeenCalled();
});

test('text runs the way its first letter does', async () => {
  await render(
    <>
      <AppText ownSide>1. مرحبا world</AppText>
      <AppText>العمل</AppText>
      <AppText ownSide>Say مرحبا</AppText>
      <TextField label="Title" value="שלום" />
    </>,
  );
  expect(screen.getByText('1. مرحبا world')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'end',
  });
  expect(screen.getByText('العمل')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'start',
  });
  expect(screen.getByText('Say مرحبا')).not.toHaveStyle({ textAlign: 'end' });
  expect(screen.getByLabelText('Title')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])(
  '%s text keeps a contrast of 4.5 on its grounds',
  scheme => {
    const { colors, dark } = themes[scheme];
    const grounds = [
      'background',
      'surface',
      'raised',
      'floating',
      'primaryContainer',
    ];
    const pairs = [
      ...['text', 'muted', 'primary', 'error'].flatMap(ink =>
        grounds.map(ground => [ink, ground]),
      ),
      ['onPrimary', 'primary'],
      ['onPrimaryContainer', 'primaryContainer'],
      ['onError', 'error'],
      ['onInverse', 'inverse'],
      ['inversePrimary', 'inverse'],
    ];
    const faint = pairs.filter(pair => {
      const levels = pair.map(role => luminance(colors[role]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(dark).toBe(scheme === 'dark');
    expect(faint).toEqual([]);
  },
);
