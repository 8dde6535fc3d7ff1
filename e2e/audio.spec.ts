import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  button,
  chooseFromMenu,
  expectAccessible,
  field,
  goBack,
  noteRow,
  startNote,
} from './steps';

const MICROPHONE_OFF =
  "Microphone access is off. Audio notes can't be recorded.";

const seekBar = (page: Page) => page.getByRole('slider');

const speaker = (page: Page) =>
  page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
    playing: !audio.paused,
    seconds: audio.currentTime,
    speed: audio.playbackRate,
  }));

async function record(page: Page, seconds: number) {
  await button(page, 'Record').click();
  await page.waitForFunction(
    goal => (document.querySelector('[role=timer]')?.textContent ?? '') >= goal,
    `0:0${seconds}`,
  );
}

test('Acceptance check 4: a denied microphone is explained, and the note still saves', async ({
  page,
  phone,
}) => {
  await phone.turnOn('Deny the microphone');
  await startNote(page, 'audio');
  await expect(page.getByText(MICROPHONE_OFF)).toBeHidden();
  await button(page, 'Record').click();
  await expect(page.getByText(MICROPHONE_OFF)).toBeVisible();
  await expect(button(page, 'Play')).toBeHidden();
  await expectAccessible(page);

  await field(page, 'Title').fill('For later');
  await button(page, 'Open settings').click();
  await phone.turnOff('Deny the microphone');
  await expect(page.getByText(MICROPHONE_OFF)).toBeHidden();
  await goBack(page);
  await noteRow(page, 'For later').click();
  await expect(button(page, 'Record')).toBeVisible();
});

test('Acceptance check 5: five seconds are recorded, played and exported', async ({
  page,
  phone,
  folder,
}) => {
  await startNote(page, 'audio', 'Talk');
  await record(page, 5);
  await button(page, 'Stop').click();
  await expect(seekBar(page)).toHaveAttribute(
    'aria-valuetext',
    /^0:00 of 0:0[4-6]$/,
  );
  await expectAccessible(page);

  await phone.restart();
  await noteRow(page, 'Talk').click();
  await button(page, 'Play').click();
  await expect
    .poll(async () => (await speaker(page)).seconds)
    .toBeGreaterThan(0.5);
  await expect(button(page, 'Play')).toBeVisible();

  await chooseFromMenu(page, 'Export');
  await expect(page.getByText('Exported 1 note')).toBeVisible();
  const sound = await page.evaluate(
    async bytes => {
      const decoded = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(
        new Uint8Array(bytes).buffer,
      );
      const audible = decoded.getChannelData(0).some(sample => sample > 0.01);
      return { seconds: decoded.duration, audible };
    },
    [...(await folder.bytes('Talk.m4a'))],
  );
  expect(sound.audible).toBe(true);
  expect(sound.seconds).toBeGreaterThan(4);
});

test('the waveform seeks, the speed changes, and leaving stops the sound', async ({
  page,
}) => {
  await startNote(page, 'audio');
  await record(page, 8);
  await button(page, 'Stop').click();
  await seekBar(page).click();
  await expect(seekBar(page)).toHaveAttribute('aria-valuenow', /^[34]$/);
  await button(page, 'Speed 1×').click();
  await button(page, 'Play').click();
  await expect
    .poll(() => speaker(page))
    .toMatchObject({ playing: true, speed: 1.5 });
  expect((await speaker(page)).seconds).toBeGreaterThan(3);
  await button(page, 'Skip back 10 seconds').click();
  await goBack(page);
  await expect
    .poll(() => speaker(page), { timeout: 3000 })
    .toMatchObject({ playing: false });
});

test('a call keeps the recording, which goes on in a new note', async ({
  page,
  phone,
}) => {
  await startNote(page, 'audio', 'Interview');
  await record(page, 2);
  await expectAccessible(page);
  await phone.turnOn('Incoming call');
  await expect(
    page.getByText(/A call or another app interrupted it/),
  ).toBeVisible();
  await phone.turnOff('Incoming call');
  await button(page, 'Continue in a new note').click();
  await button(page, 'Stop').click();
  await expect(button(page, 'Play')).toBeVisible();
  await goBack(page);
  await expect(noteRow(page, 'Interview')).toBeVisible();
  await expect(noteRow(page, 'Untitled audio note')).toBeVisible();
});

test('an app killed while re-recording keeps the old clip and says so', async ({
  page,
  phone,
}) => {
  await startNote(page, 'audio', 'Song');
  await record(page, 3);
  await button(page, 'Stop').click();
  const length = await seekBar(page).getAttribute('aria-valuemax');
  await button(page, 'Re-record').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Re-record' })
    .click();
  await expect(button(page, 'Stop')).toBeEnabled();
  await phone.restart();
  await expect(page.getByText("Recording couldn't be recovered")).toBeVisible();
  await button(page, 'OK').click();
  await noteRow(page, 'Song').click();
  await expect(seekBar(page)).toHaveAttribute('aria-valuemax', length!);
  await button(page, 'Play').click();
  await expect.poll(() => speaker(page)).toMatchObject({ playing: true });
});
