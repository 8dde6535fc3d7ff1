import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addNotes, launchApp, restartApp, settle } from '../../test/app';
import { playable } from '../../test/fakes/sound';
import { pressOn } from '../../test/lists';
import { finishPresenting } from '../../test/stack';

const MICROPHONE_OFF =
  "Microphone access is off. Audio notes can't be recorded.";

const button = name => screen.getAllByRole('button', { name }).at(-1);
const seekBar = () => screen.getByLabelText('Playback position');

const tap = name => pressOn(button(name));

async function newAudioNote() {
  const app = await launchApp();
  const { audio, files } = app.phone.services;
  await tap('New note');
  await pressOn(screen.getByLabelText('New audio note'));
  const pass = ms => settle(() => audio.pass(ms));
  return {
    ...app.phone.services,
    phone: app.phone,
    pass,
    clips: () => files.list('audio'),
    async record(ms, name = 'Record') {
      await tap(name);
      await screen.findByText('Recording');
      await pass(ms);
    },
  };
}

async function stop() {
  await tap('Stop');
  await screen.findByLabelText('Play');
}

test('Acceptance check 4: a denied microphone is explained until access returns', async () => {
  const { audio, clips, lifecycle, systemSettings } = await newAudioNote();
  audio.microphoneAllowed = false;
  expect(audio.requests).toBe(0);
  await tap('Record');
  expect(screen.getByText(MICROPHONE_OFF)).toBeOnTheScreen();
  expect(await clips()).toEqual([]);

  await fireEvent.changeText(screen.getByLabelText('Title'), 'For later');
  await tap('Open settings');
  expect(systemSettings.opened).toEqual(['application']);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await settle(() => lifecycle.go('foreground'));
  expect(screen.getByText(MICROPHONE_OFF)).toBeOnTheScreen();

  audio.microphoneAllowed = true;
  await settle(() => lifecycle.go('foreground'));
  expect(screen.queryByText(MICROPHONE_OFF)).toBeNull();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('Acceptance check 5: five seconds show as 0:05 and play until the editor closes', async () => {
  const { audio, record, pass } = await newAudioNote();
  await record(2000);
  await tap('Pause');
  await pass(9000);
  expect(screen.getByText('0:02')).toBeOnTheScreen();
  await record(3000, 'Resume');
  await stop();
  await tap('Play');
  await screen.findByLabelText('Pause');
  await pass(2000);
  expect(seekBar()).toHaveAccessibilityValue({ text: '0:02 of 0:05' });
  await tap('Back');
  expect(audio.sound.player).toBeNull();
  expect(screen.getByText(/0:05/)).toBeOnTheScreen();
});

test('a drag, a screen reader and the skip buttons all move the position', async () => {
  const { record } = await newAudioNote();
  await record(100_000);
  await stop();
  const send = (event, nativeEvent) =>
    fireEvent(seekBar(), event, { nativeEvent });
  await send('layout', { layout: { width: 300 } });
  await send('responderGrant', { pageX: 70, locationX: 30 });
  await send('responderMove', { pageX: 900, locationX: 0 });
  expect(seekBar()).toHaveAccessibilityValue({ now: 100 });
  await send('responderRelease', { pageX: 190, locationX: 0 });
  expect(seekBar()).toHaveAccessibilityValue({ now: 50 });
  await send('accessibilityAction', { actionName: 'decrement' });
  expect(seekBar()).toHaveAccessibilityValue({ now: 45 });
  await tap('Skip forward 10 seconds');
  expect(seekBar()).toHaveAccessibilityValue({ now: 55 });
  for (const speed of [1, 1.5, 2]) await tap(`Speed ${speed}×`);
  expect(button('Speed 1×')).toBeOnTheScreen();
});

test('Re-record asks first, and deleting the note removes the file', async () => {
  const { audio, record, clips } = await newAudioNote();
  await record(5000);
  await stop();
  await tap('Re-record');
  await tap('Cancel');
  expect(audio.sound.recorder).toBeNull();
  await tap('Re-record');
  await record(2000, 'Re-record');
  await stop();
  expect(seekBar()).toHaveAccessibilityValue({ max: 2 });

  await tap('More options');
  await pressOn(screen.getByText('Delete'));
  await tap('Delete');
  await waitFor(async () => expect(await clips()).toEqual([]));
});

test('the limit shows a toast, and the recording goes on in a new note', async () => {
  const { record, clips } = await newAudioNote();
  await record(60 * 60_000);
  await screen.findByText('Recording stopped at the 60-minute limit');
  await record(2000, 'Continue in a new note');
  await stop();
  await tap('Back');
  expect(screen.getByText(/1:00:00/)).toBeOnTheScreen();
  expect(await clips()).toHaveLength(2);
});

test('leaving an untitled note in mid-recording keeps it and says so', async () => {
  const { record } = await newAudioNote();
  await record(3000);
  await tap('Back');
  expect(await screen.findByText('Untitled audio note')).toBeOnTheScreen();
  expect(await screen.findByText(/stopped when you left/)).toBeOnTheScreen();
});

test('the reason for a stop in the background waits to be read', async () => {
  const { record, lifecycle } = await newAudioNote();
  await record(3000);
  await settle(() => lifecycle.go('background'));
  await settle(() => lifecycle.go('foreground'));
  await screen.findByText(/records only while it is on the screen/);
  await tap('OK');
  expect(seekBar()).toHaveAccessibilityValue({ max: 3 });
});

test("Android's notification prompt does not stop a recording", async () => {
  const { alarms, lifecycle, record, pass } = await newAudioNote();
  const prompt = jest.spyOn(alarms, 'requestAccess');
  prompt.mockImplementation(async () => {
    lifecycle.go('background');
    alarms.state.setState({ prompts: 1 });
    lifecycle.go('foreground');
  });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Lecture');
  await record(3000);
  await tap('Reminder');
  await finishPresenting();
  await tap('In 1 hour');
  await tap('Save');
  expect(alarms.armed()).toHaveLength(1);
  await pass(2000);
  expect(screen.getByText('0:05', { hidden: true })).toBeOnTheScreen();
});

test('a missing file is explained, and a recovered one is offered at launch', async () => {
  const { phone } = await launchApp();
  const clip = { file: 'gone.m4a', durationMs: 5000, waveform: [] };
  await addNotes(phone, { title: 'Lost', body: { type: 'audio', clip } });
  await pressOn(screen.getByText('Lost'));
  await screen.findByText(/file is missing/);
  expect(button('Play')).toBeDisabled();

  await phone.services.files.append('audio/found.m4a', playable(7000));
  await restartApp(phone);
  await screen.findByText('Recording recovered');
  await tap('Show');
  expect(seekBar()).toHaveAccessibilityValue({ max: 7 });
});
