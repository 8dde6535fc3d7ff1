import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { parseLink } from '../../src/capture/link';
import { contentOfShare } from '../../src/capture/sharedText';
import { addNotes, launchApp, restartApp, settle } from '../../test/app';
import { createPhone } from '../../test/phone';

describe('reading a link', () => {
  test.each([
    ['privacynotes://new/text', { kind: 'new', type: 'text' }],
    ['PrivacyNotes://New/Sketch/', { kind: 'new', type: 'sketch' }],
    ['privacynotes://new/audio?record=1#now', { kind: 'new', type: 'audio' }],
    ['privacynotes://note/0b9e-41', { kind: 'note', id: '0b9e-41' }],
  ])('understands %s', (url, link) => {
    expect(parseLink(url)).toEqual(link);
  });

  test.each([
    '',
    'privacynotes://new/constructor',
    'privacynotes://note/',
    'privacynotes://note/1/delete',
    'privacynotes://export/1',
    'privacynotes://note/../audio',
    "privacynotes://note/1' OR '1'='1",
    'privacynotes://note/%00',
    `privacynotes://note/${'a'.repeat(65)}`,
    'other://privacynotes://new/text',
  ])('refuses %j', url => {
    expect(parseLink(url)).toBeNull();
  });
});

describe('reading shared text', () => {
  test('evens out line ends, and puts the subject on one line', () => {
    expect(
      contentOfShare({ subject: ' Two\r\nlines ', text: 'a\r\nb\rc\0' }),
    ).toEqual({
      title: 'Two lines',
      body: { type: 'text', text: 'a\nb\nc' },
    });
  });

  test('keeps every character, however long the subject', () => {
    const words = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
    const ink = text => text.replace(/\s/g, '');
    fc.assert(
      fc.property(words, words, (subject, text) => {
        const { title, body } = contentOfShare({ subject, text });
        expect([...title].length).toBeLessThanOrEqual(120);
        expect(ink(title + body.text)).toBe(ink(subject + text));
      }),
      { seed: 6 },
    );
  });
});

describe('in the app', () => {
  test.each([
    ['text', () => screen.getByLabelText('Note text')],
    ['checklist', () => screen.getByRole('button', { name: 'Add item' })],
    ['audio', () => screen.getByRole('button', { name: 'Record' })],
    ['sketch', () => screen.getByLabelText('Eraser')],
  ])('a link opens an idle %s editor', async (type, control) => {
    const { phone } = await launchApp();
    await settle(() =>
      phone.services.links.open(
        `privacynotes://new/${type}?record=1&title=Planted`,
      ),
    );
    expect(control()).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('a link opens its note from a cold start', async () => {
    const phone = createPhone();
    const [note] = await addNotes(phone, {
      title: 'Groceries',
      body: { type: 'text', text: 'milk' },
    });
    phone.services.links.open(`privacynotes://note/${note.id}`);
    await launchApp(phone);
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('milk');
  });

  test.each([
    ['Note no longer exists', links => links.open('privacynotes://note/gone')],
    [
      "Privacy Notes can't open that link.",
      links => links.open('privacynotes://delete/all'),
    ],
    [/no text to save/, links => links.share(' ', 'minutes.txt')],
    [
      /It has 100,001 characters, and a note holds 100,000/,
      links => links.share('a'.repeat(100_001)),
    ],
  ])('says %s and opens no note', async (message, arrive) => {
    const { phone, drafts } = await launchApp();
    await settle(() => arrive(phone.services.links));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(drafts.anyOpen()).toBe(false);
  });

  test('shared text opens as a note that is already saved, once', async () => {
    const { phone } = await launchApp();
    await settle(() => phone.services.links.share('lentils', 'Soup'));
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('lentils');
    await restartApp(phone);
    expect(screen.getAllByText('Soup')).toHaveLength(1);
  });

  test('shared text outlasts a full disk', async () => {
    const { phone } = await launchApp();
    const { clock, links, sql } = phone.services;
    sql.full = true;
    await settle(() => links.share('lentils', 'Soup'));
    await settle(() => links.share('flour', 'Bread'));
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('flour');
    expect(screen.getByText("Couldn't save – storage full")).toBeOnTheScreen();

    sql.full = false;
    await settle(() => clock.advance(60_000));
    await restartApp(phone);
    expect(screen.getAllByText(/^(Soup|Bread)$/)).toHaveLength(2);
  });
});

test('arrivals wait in order until someone listens, and come once', async () => {
  const phone = createPhone();
  const { capture, drafts } = await phone.notebook();
  const longest = '😀'.repeat(100_000);
  capture.run();
  capture.listen(jest.fn())();
  phone.services.links.share('first');
  phone.services.links.share(longest);
  expect(drafts.anyOpen()).toBe(false);

  const shown = [];
  capture.listen(captured => shown.push(captured))();
  capture.listen(captured => shown.push(captured));
  const notes = await Promise.all(
    shown.map(({ noteId }) => drafts.read(noteId)),
  );
  expect(notes.map(note => note.body.text)).toEqual(['first', longest]);
  expect(await drafts.flushAll()).toBe(true);
});
