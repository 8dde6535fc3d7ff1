export default {
  section: 'Backup',
  backUp: 'Back up',
  never: 'No backup yet. If this phone is lost, so are your notes.',
  last: 'Last backup: {{date}}',
  hint: {
    never: 'Your notes are only on this phone.',
    since: 'Your notes have changed since the backup of {{date}}.',
    dismiss: 'Not now',
  },
  making: {
    title: 'Protect your backup',
    message:
      'You will need this passphrase to restore the backup. Nobody can reset it, so write it down. Several unrelated words make a strong one.',
    messageWithLocked:
      'You will need this passphrase to restore the backup, and it alone protects the locked notes inside. Nobody can reset it, so write it down. Several unrelated words make a strong one.',
    plain: 'Back up without encryption',
    plainTitle: 'Back up without encryption?',
    plainMessage:
      'Anyone who gets the file can read every note and play every recording in it.',
    plainConfirm: "Don't encrypt",
    noFolder: 'Backup cancelled – no folder access.',
    running: 'Backing up',
    writing: 'Writing your notes. Keep the app open.',
    checking: 'Reading the backup back to check it.',
    cancelled: 'Backup cancelled',
    failed: "Couldn't back up",
    done: 'Backup saved',
    summary_one: '{{count, number}} note was saved and checked, in this file:',
    summary_other:
      '{{count, number}} notes were saved and checked, in this file:',
    advice:
      'Now copy it off this phone, to a computer or a USB drive. A backup that stays here is lost with the phone.',
    lacksEdits: "An edit that couldn't be saved is not in it.",
    leftOut: {
      note: 'Left out, because the note is damaged on this phone',
      recording:
        'Without its recording, which is missing or damaged on this phone',
    },
    faults: {
      full: "There isn't enough space on this phone or in that folder. Free some and try again.",
      notebookDamaged:
        'The notebook on this phone is damaged, so a backup would lack some of it. Keep your older backups, and export the notes that still open.',
      notReadBack:
        "The file didn't read back correctly, so it doesn't count as a backup. Try another folder.",
      lockClosed:
        'A backup of locked notes needs the lock open. Please try again.',
      mustBeEncrypted: 'A backup of locked notes needs a passphrase.',
      unknown:
        "The backup couldn't be written. Try again, or choose another folder.",
    },
  },
  restoring: {
    title: 'Open the backup',
    message: 'Enter the passphrase that you chose for this backup.',
    wrongPassphrase: "Wrong passphrase. It doesn't open this backup.",
    confirmTitle: 'Restore this backup?',
    found_one: 'It was made on {{date}} and holds {{count, number}} note.',
    found_other: 'It was made on {{date}} and holds {{count, number}} notes.',
    promise:
      'What this phone lacks is added. No note here is replaced or deleted.',
    locked_one:
      "{{count, number}} note is locked, and will be kept under this phone's lock.",
    locked_other:
      "{{count, number}} notes are locked, and will be kept under this phone's lock.",
    lockedHereTitle: 'The lock is needed',
    lockedHere:
      'A note in this backup is locked on this phone. Open the lock next, and the restore will go on.',
    confirm: 'Restore',
    running: 'Restoring',
    reading: 'Reading the backup. Keep the app open.',
    merging: 'Adding the notes.',
    cancelled: 'Restore cancelled. Nothing was changed.',
    failed: "Couldn't restore",
    unchanged: 'Nothing was changed.',
    done_one: 'Restored {{count, number}} note',
    done_other: 'Restored {{count, number}} notes',
    nothingNew: 'No new notes',
    complete: 'Everything in the backup is on this phone.',
    known_one: '{{count, number}} note was already here.',
    known_other: '{{count, number}} notes were already here.',
    copies_one:
      '{{count, number}} note was different on this phone, so both versions were kept.',
    copies_other:
      '{{count, number}} notes were different on this phone, so both versions of each were kept.',
    trashed_one:
      '{{count, number}} note is in the trash, which is switched on.',
    trashed_other:
      '{{count, number}} notes are in the trash, which is switched on.',
    faults: {
      damaged:
        'This backup is damaged. Try another copy of it, or an older backup.',
      truncated:
        'This backup is incomplete: its end is missing or damaged. Copy it to this phone again.',
      tooNew:
        'This backup was made by a newer version of Privacy Notes. Update the app and try again.',
      foreign: "This file isn't a Privacy Notes backup.",
      unsupported:
        "This file is encrypted in a way that the app can't open. Decrypt it on a computer with the age command, then choose the result.",
      full: "There isn't enough space on this phone. Free some and try again.",
      lockClosed:
        'Restoring locked notes needs the lock open. Please try again.',
      unknown: "The backup couldn't be read. Please try again.",
    },
  },
  passphrase: {
    label: 'Passphrase',
    repeat: 'Repeat passphrase',
    submit: 'Continue',
    show: 'Show',
    hide: 'Hide',
    missing: 'Enter a passphrase.',
    tooShort_one: 'Use at least {{count, number}} character.',
    tooShort_other: 'Use at least {{count, number}} characters.',
    differs: "The passphrases don't match.",
  },
};
