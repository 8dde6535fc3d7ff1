export default {
  title: 'Restore or import',
  summary: 'From a backup or from another notes app',
  start: {
    title: 'Bring your notes here',
    detail:
      'Choose a Privacy Notes backup, an export from another app, or text files. The notes you already have stay as they are.',
    choose: 'Choose files',
    files: 'Your own files',
    apps: 'From other apps',
    limits:
      'An import takes up to {{notes, number}} notes, from files of up to {{gigabytes, number}} GB with up to {{megabytes, number}} MB of text in any one part. Your own backups have no limit.',
  },
  sources: {
    backup: { name: 'Privacy Notes', file: 'A backup, encrypted or not' },
    text: {
      name: 'Text and Markdown',
      file: 'Several files, or a zip of them',
    },
    keep: { name: 'Google Keep', file: 'The archive from Google Takeout' },
    evernote: { name: 'Evernote', file: 'An .enex file for each notebook' },
    simplenote: { name: 'Simplenote', file: 'The exported zip' },
    standardNotes: { name: 'Standard Notes', file: 'A decrypted backup' },
    joplin: { name: 'Joplin', file: 'A .jex export' },
    notally: { name: 'NotallyX', file: 'A backup without a password' },
    quillpad: { name: 'Quillpad', file: 'The backup zip' },
    privacyFriendly: {
      name: 'Privacy Friendly Notes',
      file: 'The zip of all notes, or an unencrypted backup',
    },
    fossify: { name: 'Fossify Notes', file: 'The exported .json file' },
  },
  reading: 'Reading your files',
  readingDetail: 'Nothing is added until you have seen what was found.',
  writing: 'Adding your notes',
  found_one: 'Found {{count, number}} new note',
  found_other: 'Found {{count, number}} new notes',
  foundDetail: 'Nothing has been added yet.',
  confirm_one: 'Import {{count, number}} note',
  confirm_other: 'Import {{count, number}} notes',
  imported_one: 'Imported {{count, number}} note',
  imported_other: 'Imported {{count, number}} notes',
  importedDetail: 'The files you chose are still where they were.',
  showNotes: 'Show notes',
  chooseOthers: 'Choose other files',
  nothingFound: 'No notes to import',
  nothingFoundDetail: 'Nothing was added. The reasons are below.',
  nothingNew: 'Nothing new to import',
  nothingNewDetail_one: 'You already have this note.',
  nothingNewDetail_other: 'You already have these {{count, number}} notes.',
  failed: 'Nothing was imported',
  failures: {
    full: "There isn't enough room on this phone. Free some space and try again.",
    unknown:
      'Something went wrong. Your notes are as they were. Please try again.',
  },
  counts: {
    title: 'Notes',
    from: 'From {{app}}',
    text: 'Text notes',
    checklist: 'Checklists',
    audio: 'Audio notes',
    trashed: 'Of these, in the trash',
    known: 'Already here, so skipped',
  },
  leftOut: 'Left out',
  changed: 'Imported with a change',
  untitled: 'Untitled note',
  more_one: 'Show {{count, number}} more',
  more_other: 'Show {{count, number}} more',
  reasons: {
    attachment: "Notes here can't hold attached files.",
    backupAmongOthers:
      'This is a Privacy Notes backup. Choose it on its own to restore it.',
    damaged: 'Damaged or incomplete. Export or download it again.',
    empty: 'There is nothing in it.',
    encryptedEvernote:
      'Encrypted text inside a note. Remove its encryption in Evernote and export again.',
    encryptedJoplin:
      'Encrypted. Enter your master password in Joplin, let it decrypt your notes and export a .jex file again.',
    encryptedNotally:
      'This backup has a password. Remove the backup password in the settings of NotallyX and export again.',
    encryptedStandardNotes:
      'This backup is encrypted. In Standard Notes, download a decrypted backup instead.',
    encryptedZip: 'This zip has a password. Export it again without one.',
    fileTooLarge:
      'Larger than {{limit, number}} GB, packed or unpacked. Export it in smaller parts.',
    image: "Notes here can't hold images.",
    linkedFile:
      'Its text is in a separate file on the old phone. Import that file.',
    missing: "The attachment isn't among the files you chose.",
    noNotes: 'No notes were found in it.',
    notText:
      'Some of its bytes are not valid text. Save it as plain text in UTF-8 and try again.',
    packing:
      "Compressed in a way that can't be read here. Unpack the zip and choose the files inside.",
    recording: 'Only AAC recordings that this phone can play are imported.',
    reminder:
      "A reminder or its repeat couldn't be kept. Check the note's reminder.",
    split: 'Too long for one note, so split into several.',
    textTooLarge:
      'More than {{limit, number}} MB of text in one piece. Split it and try again.',
    tooManyNotes:
      'There are more than {{limit, number}} notes. Import them in smaller parts.',
    trashed:
      'In the trash of the other app. To import these too, turn on "$t(settings.keepDeleted)" in Settings.',
    unknown:
      'Not a kind of file that can be imported. If it is an encrypted backup, export it again without encryption.',
    unlocked: 'Locked or hidden in the other app, and not locked here.',
    unreadable:
      "Couldn't be opened. Save it on this phone and choose it again.",
  },
};
