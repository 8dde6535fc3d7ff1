import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import type { Phone } from './phone';
import {
  button,
  chooseFromMenu,
  expectAccessible,
  field,
  goBack,
  startNote,
} from './steps';

const MINUTE = 60_000;

const shade = (page: Page) => page.getByRole('list', { name: 'Notifications' });
const sheet = (page: Page) => page.getByRole('dialog', { name: 'Reminder' });

async function openSheet(page: Page, title: string): Promise<void> {
  await startNote(page, 'text', title);
  await field(page, 'Note text').fill('the private body');
  await button(page, 'Reminder').click();
}

/** Returns the whole minute that was chosen. */
async function choose(page: Page, time: number): Promise<number> {
  const [date, clock] = await page.evaluate(
    at => new Date(at).toLocaleString('sv').split(' '),
    time,
  );
  await field(page, 'Date').fill(date!);
  await field(page, 'Time').fill(clock!.slice(0, 5));
  return time - (time % MINUTE);
}

async function remind(
  page: Page,
  phone: Phone,
  title: string,
  minutes: number,
): Promise<number> {
  await openSheet(page, title);
  await phone.moveClockForward(MINUTE - ((await phone.now()) % MINUTE));
  const at = await choose(page, (await phone.now()) + minutes * MINUTE);
  await button(page, 'Save').click();
  await expect(sheet(page)).toBeHidden();
  await goBack(page);
  return at;
}

async function expectRingAt(
  page: Page,
  phone: Phone,
  at: number,
): Promise<void> {
  await phone.moveClockForward(at - MINUTE / 2 - (await phone.now()));
  await expect(shade(page)).toBeHidden();
  await phone.moveClockForward(at - (await phone.now()));
  await expect(shade(page)).toBeVisible();
}

test('Acceptance check 7: a reminder fires, and a tap opens its note', async ({
  page,
  phone,
}) => {
  await expectRingAt(page, phone, await remind(page, phone, 'Call <Sam>', 2));
  await expect(shade(page)).not.toContainText('private');
  await shade(page).getByText('Call <Sam>').click();
  await expect(field(page, 'Title')).toHaveValue('Call <Sam>');
});

for (const event of ['Restart', 'Force-stop']) {
  test(`Acceptance check 8: a reminder arrives on time after "${event}"`, async ({
    page,
    phone,
  }) => {
    const at = await remind(page, phone, 'Boiler', 10);
    await phone.press(event);
    await expect(page.getByText('Boiler')).toBeVisible();
    await expectRingAt(page, phone, at);
    await expect(shade(page)).toContainText('Boiler');
  });
}

test('Acceptance check 9: a past time is rejected', async ({ page, phone }) => {
  await openSheet(page, 'Boiler');
  await choose(page, (await phone.now()) - 60 * MINUTE);
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText(
    'Choose a time at least 1 minute ahead. The earliest is',
  );
  await expectAccessible(page);
  expect(await page.evaluate(() => window.phone!.view())).toContainEqual(
    expect.objectContaining({ title: 'Notifications', status: '0 pending' }),
  );
});

test('on a short screen, a refusal shows beside Save', async ({
  page,
  phone,
}) => {
  await phone.turnOn('Deny exact alarms');
  await openSheet(page, 'Boiler');
  await page.setViewportSize({ width: 568, height: 320 });
  await choose(page, (await phone.now()) - 60 * MINUTE);
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a time')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save')).toBeInViewport();
});

test('a tap opens its note from a cold start, and only that once', async ({
  page,
  phone,
}) => {
  await expectRingAt(page, phone, await remind(page, phone, 'Boiler', 5));
  await phone.press('Launch from a notification');
  await expect(field(page, 'Title')).toHaveValue('Boiler');
  await phone.restart();
  await expect(button(page, 'New note')).toBeVisible();
  await expect(field(page, 'Title')).toBeHidden();
});

test('a snoozed reminder is listed, rings again, and then counts as passed', async ({
  page,
  phone,
}) => {
  await expectRingAt(page, phone, await remind(page, phone, 'Boiler', 5));
  await button(page, 'Snooze 10 min').click();
  await chooseFromMenu(page, 'Reminders');
  await expect(page.getByText('Snoozed until')).toBeVisible();
  await expectAccessible(page);
  await phone.moveClockForward(10 * MINUTE);
  await expect(shade(page)).toContainText('Boiler');
  await expect(page.getByText('Recently passed')).toBeVisible();
});

test('with notifications denied, the sheet stays open and links to the settings', async ({
  page,
  phone,
}) => {
  await phone.turnOn('Deny notifications');
  await openSheet(page, 'Boiler');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Notifications are off.');
  await expect(button(page, 'Open settings')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the reminder keeps the local date and time that were picked', async ({
      page,
    }) => {
      const date = `${new Date().getFullYear() + 1}-06-10`;
      await openSheet(page, 'Boiler');
      await field(page, 'Date').fill(date);
      await field(page, 'Time').fill('09:00');
      await button(page, 'Save').click();
      await expect(
        page.getByText(/set for.*(10 Jun|Jun 10).*9:00/),
      ).toBeVisible();
      await button(page, 'Reminder').click();
      await expect(field(page, 'Date')).toHaveValue(date);
      await expect(field(page, 'Time')).toHaveValue('09:00');
    });
  });
}
