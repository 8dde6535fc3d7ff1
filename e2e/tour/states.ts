import { expect } from '@playwright/test';
import { takeout, zipOf } from '../../test/import/samples';
import { selectNote } from '../steps';
import type { Visitor } from './visitor';

/** States by name. Each is reached from the one before it, and the first from a fresh phone. */
type Journey = Record<string, (visitor: Visitor) => Promise<unknown>>;

const PASSPHRASE = 'four unrelated test words';
const LONG_NAME = 'Grundstücksverkehrsgenehmigungsunterlage';
const LONG_TITLE = `${LONG_NAME}, and all that the notary asked us to bring along on Friday`;
const LONG_TEXT = `${LONG_NAME.repeat(3)}\n\nحليب وخبز وقهوة\n\n${`${LONG_TITLE}. `.repeat(9)}`;

async function choosePassphrase(v: Visitor): Promise<void> {
  await v.type('backup.passphrase.label', PASSPHRASE);
  await v.type('backup.passphrase.repeat', PASSPHRASE);
  await v.tap('backup.passphrase.submit');
}

async function enterPassphrase(v: Visitor, passphrase: string): Promise<void> {
  await v.type('backup.passphrase.label', passphrase);
  await v.tap('backup.passphrase.submit');
}

const empty: Journey = {
  'no notes': v => v.sees('notes.empty.notes.title'),
  'no reminders': async v => {
    await v.choose('reminders.list.title');
    await v.sees('reminders.list.empty');
  },
  'empty archive': async v => {
    await v.tap('common.back');
    await v.choose('notes.archive');
    await v.sees('notes.empty.archive.title');
  },
  'no categories': async v => {
    await v.tap('common.back');
    await v.tap('categories.title', 'tab');
    await v.sees('categories.empty');
  },
  settings: v => v.tap('settings.title', 'tab'),
  'sort order': v => v.tapRow('settings.sort'),
  permissions: async v => {
    await v.dismiss();
    await v.tapRow('settings.keepDeleted', 'switch');
    await v.tapRow('settings.permissions.title');
  },
  'empty trash': async v => {
    await v.tap('common.back');
    await v.tap('notes.title', 'tab');
    await v.choose('notes.trash');
    await v.sees('notes.empty.trash.title');
  },
  'note types': async v => {
    await v.tap('common.back');
    await v.tap('notes.newNote');
  },
  'new text': async v => {
    await v.dismiss();
    await v.phone.press('Shortcut: text');
    await v.tap('reminders.title');
    await v.sees('reminders.needsContent');
  },
  'new checklist': async v => {
    await v.phone.press('Shortcut: checklist');
    await v.sees('checklist.add');
  },
  'new sketch': async v => {
    await v.phone.press('Shortcut: sketch');
    await v.tap('sketch.colours.green', 'radio');
  },
  'new audio': async v => {
    await v.phone.press('Shortcut: audio');
    await v.sees('audio.phase.idle');
  },
  'microphone off': async v => {
    await v.phone.turnOn('Deny the microphone');
    await v.tap('audio.record');
    await v.sees('audio.refusal.microphone');
  },
  recording: async v => {
    await v.phone.turnOff('Deny the microphone');
    await v.tap('audio.record');
    await v.sees('audio.phase.recording');
  },
};

const lists: Journey = {
  notes: async v => {
    await v.phone.press('Load sample notebook');
    await v.sees('notes.all');
  },
  'search hits': async v => {
    await v.type('notes.search', 'creme');
    await expect(v.page.getByTestId('hit')).toHaveCount(2);
  },
  'no hits': async v => {
    await v.type('notes.search', LONG_NAME);
    await v.sees(['notes.noMatch', { search: LONG_NAME }]);
  },
  selection: async v => {
    await v.tap('notes.clearSearch');
    await selectNote(v.page, 'Groceries');
  },
  'move to category': async v => {
    await v.choose('actions.move');
  },
  'delete question': async v => {
    await v.dismiss();
    await v.tap('common.delete');
    await v.sees('actions.deleteFinal');
  },
  'toast with Undo': async v => {
    await v.dismiss();
    await v.choose('actions.archive');
    await v.sees(['actions.archived', { count: 1 }]);
  },
  archive: v => v.choose('notes.archive'),
  reminders: async v => {
    await v.tap('common.back');
    await v.choose('reminders.list.title');
    await v.sees('reminders.list.upcoming');
  },
  'category refused': async v => {
    await v.tap('common.back');
    await v.tap('categories.title', 'tab');
    await v.tap('categories.new');
    await v.tap('common.save');
    await v.sees('categories.fault.empty');
  },
  categories: async v => {
    await v.type('categories.name', LONG_NAME);
    await v.tap('common.save');
    await v.sees(['categories.count', { count: 0 }]);
  },
  'empty category': async v => {
    await v.page.getByRole('button', { name: LONG_NAME }).first().click();
    await v.sees('notes.emptyCategory');
  },
  trash: async v => {
    await v.tap('settings.title', 'tab');
    await v.tapRow('settings.keepDeleted', 'switch');
    await v.tapRow('settings.confirmDelete', 'switch');
    await v.tap('notes.title', 'tab');
    await v.tap('notes.all', 'radio');
    await selectNote(v.page, 'Garden plan');
    await v.tap('common.delete');
    await v.sees(['actions.trashed', { count: 1 }]);
    await v.choose('notes.trash');
    await v.sees('notes.trashHint');
  },
};

const editors: Journey = {
  text: async v => {
    await v.phone.press('Load sample notebook');
    await v.open('Questions for the landlord');
    await v.sees('editor.status.saved');
  },
  'note menu': v => v.tap('common.moreOptions'),
  reminder: async v => {
    await v.dismiss();
    await v.tap('reminders.title');
    await v.sees('reminders.denied');
  },
  'reminder refused': async v => {
    await v.type('reminders.date', '2020-01-01');
    await v.tapRow('reminders.repeat');
    await v.tap('common.save');
    await v.seesNo('reminders.denied');
  },
  find: async v => {
    await v.dismiss();
    await v.tap('tools.find.open');
    await v.type('tools.find.open', 'the');
  },
  'long text': async v => {
    await v.page.keyboard.press('Escape');
    await v.type('editor.text', LONG_TEXT);
    await v.type('editor.title', LONG_TITLE);
    await v.sees('editor.status.saved');
  },
  'previous version': async v => {
    await v.choose('tools.previous.title');
    await v.sees('tools.previous.restore');
  },
  checklist: async v => {
    await v.dismiss();
    await v.tap('common.back');
    await v.open('Groceries');
    await v.sees('checklist.add');
  },
  'long item': v => v.type('checklist.itemText', LONG_TITLE),
  sketch: async v => {
    await v.tap('common.back');
    await v.open('Garden plan');
    await v.tap('sketch.colours.green', 'radio');
  },
  player: async v => {
    await v.tap('common.back');
    await v.open('Tune for the podcast intro');
    await v.choose('actions.export');
    await v.sees(['export.done', { count: 1 }]);
  },
};

const faults: Journey = {
  'export under way': async v => {
    await v.phone.press('Load sample notebook');
    await selectNote(v.page, 'Groceries');
    await v.tap('notes.selectAll');
    await v.sees(['notes.selected', { count: 8 }]);
    v.folder.whileWriting = async name => {
      if (name !== 'Groceries.txt') return;
      await v.phone.turnOn('Stall the disk');
      throw new Error('The folder is read-only');
    };
    await v.choose('actions.export');
    await v.sees('export.running');
  },
  'export report': async v => {
    await v.phone.turnOff('Stall the disk');
    await v.sees(['export.leftOut', { count: 1 }]);
  },
  'note loading': async v => {
    await v.dismiss();
    await v.page.keyboard.press('Escape');
    await v.phone.turnOn('Stall the disk');
    await v.open('Groceries');
    await expect(v.page.getByRole('progressbar')).toBeVisible();
  },
  'note unreadable': async v => {
    await v.phone.turnOn('Break the disk');
    await v.phone.turnOff('Stall the disk');
    await v.sees('startup.failed.damaged');
  },
  'list unreadable': async v => {
    await v.tap('common.back');
    await v.choose('notes.archive');
    await v.sees('startup.failed.damaged');
  },
  'reminders unreadable': async v => {
    await v.tap('common.back');
    await v.choose('reminders.list.title');
    await v.sees('reminders.list.unreadable');
  },
  'save failed': async v => {
    await v.phone.turnOff('Break the disk');
    await v.phone.turnOn('Fill the disk');
    await v.tap('common.back');
    await v.phone.press('Share text');
    await v.sees('common.storageFull');
  },
  'unsaved note in the list': async v => {
    await v.tap('common.back');
    await v.sees('editor.unlisted');
  },
  'notebook unreadable': async v => {
    await v.phone.turnOn('Break the disk');
    await v.phone.restart();
    await v.sees('startup.failed.title');
  },
};

const backupAndImport: Journey = {
  'backup overdue': async v => {
    await v.phone.press('Load sample notebook');
    await v.sees('backup.hint.never');
  },
  'backup passphrase': v => v.tap('backup.backUp'),
  'backup under way': async v => {
    v.folder.whileWriting = () => v.phone.turnOn('Stall the disk');
    await choosePassphrase(v);
    await v.sees('backup.making.checking');
  },
  'backup report': async v => {
    v.folder.whileWriting = () => {};
    await v.phone.turnOff('Stall the disk');
    await v.sees('backup.making.advice');
  },
  'import sources': async v => {
    await v.dismiss();
    await v.tap('settings.title', 'tab');
    await v.tapRow('importing.title');
  },
  'nothing to import': async v => {
    const photos = Buffer.from(zipOf({ 'a.jpg': 'picture' }));
    await v.pickFile('importing.start.choose', `${LONG_NAME}.zip`, photos);
    await v.sees('importing.nothingFound');
  },
  'import found': async v => {
    const notes = Buffer.from(zipOf(takeout()));
    await v.pickFile('importing.chooseOthers', 'takeout.zip', notes);
    await v.sees('importing.foundDetail');
  },
  'import under way': async v => {
    await v.tap('common.cancel');
    await v.sees('importing.start.title');
    const [name = ''] = await v.folder.names();
    const backup = await v.folder.bytes(name);
    await v.phone.turnOn('Stall the disk');
    await v.pickFile('importing.start.choose', name, backup);
    await v.sees('importing.reading');
  },
  'restore question': async v => {
    await v.phone.turnOff('Stall the disk');
    await enterPassphrase(v, PASSPHRASE);
    await v.sees('backup.restoring.confirmTitle');
  },
  'restore report': async v => {
    await v.tap('backup.restoring.confirm');
    await v.sees('common.ok');
  },
};

const lock: Journey = {
  'lock off': async v => {
    await v.phone.press('Load sample notebook');
    await v.tap('settings.title', 'tab');
    await v.tapRow('lock.title');
  },
  'passphrase refused': async v => {
    await v.tap('lock.intro.action');
    await enterPassphrase(v, PASSPHRASE);
    await v.sees('backup.passphrase.differs');
  },
  'recovery code': async v => {
    await choosePassphrase(v);
    await v.sees('lock.code.title');
  },
  'lock on': async v => {
    await v.tap('lock.code.done');
    await v.sees('lock.status.open');
  },
  'locked note in the list': async v => {
    await v.tap('common.back');
    await v.tap('notes.title', 'tab');
    await selectNote(v.page, 'Groceries');
    await v.choose(['lock.lock.action', { count: 1 }]);
    await v.sees(['lock.lock.done', { count: 1 }]);
  },
  'locked note, wrong passphrase': async v => {
    await v.choose('lock.lockNow');
    await v.open('Groceries');
    await enterPassphrase(v, 'incorrect');
    await v.sees('lock.open.wrong');
  },
  'app locked': async v => {
    await enterPassphrase(v, PASSPHRASE);
    await v.sees('checklist.add');
    await v.tap('common.back');
    await v.tap('settings.title', 'tab');
    await v.tapRow('lock.title');
    await v.tapRow('lock.guard.label', 'switch');
    await v.tap('lock.lockNow');
    await v.sees('lock.open.app');
  },
  recovery: v => v.tap('lock.open.useCode'),
};

export const JOURNEYS = {
  empty,
  lists,
  editors,
  faults,
  'backup and import': backupAndImport,
  lock,
};
