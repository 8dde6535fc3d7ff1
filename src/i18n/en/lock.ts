export default {
  title: 'Lock',
  summary: 'Encrypt chosen notes with a passphrase',
  on: 'On',
  off: 'Off',
  locked: 'Locked',
  lockNow: 'Lock now',
  closedNow: 'The lock is closed',
  intro: {
    title: 'Keep chosen notes to yourself',
    message:
      'A locked note is encrypted on this phone, and opens only with your passphrase or your recovery code. Its title stays visible.',
    action: 'Set up the lock',
  },
  setUp: {
    title: 'Choose a passphrase',
    message:
      'Locked notes will open with this passphrase. Four or more unrelated words make a strong one.',
  },
  code: {
    title: 'Your recovery code',
    message:
      'Write this code down and keep it away from the phone. It opens the lock if you forget your passphrase, and it is shown only once.',
    warning:
      'Without the passphrase or this code, nobody can open your locked notes.',
    done: "I've written it down",
  },
  open: {
    title: 'Enter your passphrase',
    note: 'This note is locked',
    app: 'Privacy Notes is locked',
    beforeExport:
      'The file holds your notes, so exporting it needs your passphrase or your recovery code.',
    wrong: 'Wrong passphrase. Nothing was changed.',
    keyDamaged:
      "The lock's key for this passphrase is damaged. Try your recovery code.",
    useCode: 'Use the recovery code',
  },
  recover: {
    label: 'Recovery code',
    message:
      'Enter the code that you wrote down when you set up the lock. Capitals and spaces make no difference.',
    length: 'A recovery code has {{length}} characters. You typed {{typed}}.',
    wrong: 'Wrong recovery code. Nothing was changed.',
    keyDamaged: "The lock's key for this code is damaged. Try your passphrase.",
    usePassphrase: 'Use the passphrase',
  },
  change: {
    action: 'Change passphrase',
    title: 'Choose a new passphrase',
    message: 'It replaces the old one. Your recovery code stays the same.',
    done: 'Passphrase changed',
  },
  newCode: {
    action: 'New recovery code',
    question: 'Replace the recovery code?',
    message: 'The old code will stop working. Have a pen and paper ready.',
    confirm: 'Replace',
  },
  status: {
    heading: 'Locked notes',
    open: 'The lock is open',
    openDetail: 'It closes after a minute in the background.',
    closed: 'The lock is closed',
    closedDetail: 'Locked notes ask for your passphrase.',
    count_one: '{{count, number}} locked note',
    count_other: '{{count, number}} locked notes',
    countDetail:
      'Choose "Lock note" in the menu of a note. Its content is encrypted, but its title, category and dates are not.',
  },
  guard: {
    heading: 'Passphrase',
    label: 'Ask whenever the app opens',
    detail:
      'This hides your other notes and the titles of reminders. It does not encrypt them.',
  },
  turnOff: {
    action: 'Turn off the lock',
    question: 'Turn off the lock?',
    message:
      'Every locked note, in the archive and the trash too, will be stored without encryption.',
    confirm: 'Turn off',
    done: 'The lock is off',
    stillOn: 'The lock is still on',
    damaged_one:
      'The note below is damaged and stays locked. All others are unlocked. Delete the damaged note for good to turn the lock off.',
    damaged_other:
      'The notes below are damaged and stay locked. All others are unlocked. Delete the damaged notes for good to turn the lock off.',
  },
  lock: {
    action_one: 'Lock note',
    action_other: 'Lock notes',
    progress: 'Locking notes',
    done_one: 'Note locked. Its title stays visible.',
    done_other: '{{count, number}} notes locked. Their titles stay visible.',
  },
  unlock: {
    action_one: 'Unlock note',
    action_other: 'Unlock notes',
    progress: 'Unlocking notes',
    done_one: 'Note unlocked. It is no longer encrypted.',
    done_other:
      '{{count, number}} notes unlocked. They are no longer encrypted.',
  },
  damaged: {
    title: 'This locked note is damaged',
    message:
      "Its encrypted content was changed outside the app, so it can't be read. Nothing was overwritten. A backup may hold a good copy.",
    toast: "A locked note is damaged and can't be read.",
  },
};
