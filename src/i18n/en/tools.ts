export default {
  words_one: '{{count, number}} word',
  words_other: '{{count, number}} words',
  nothingToShare: 'There is no text to share yet.',
  find: {
    open: 'Find in note',
    close: 'Close find',
    next: 'Next match',
    previous: 'Previous match',
    position: '{{position, number}} of {{total, number}}',
    none: 'No matches',
  },
  convert: {
    toChecklist: 'Convert to checklist',
    toText: 'Convert to text',
  },
  notConverted: {
    tooManyItems:
      "Can't convert. A checklist holds up to {{limit, number}} items, and this would make {{total, number}}.",
    itemTooLong:
      'Can\'t convert. An item holds up to {{limit, number}} characters, and the line "{{start}}…" has {{total, number}}.',
    textTooLong:
      "Can't convert. A text note holds up to {{limit, number}} characters, and this would make {{total, number}}.",
  },
  previous: {
    title: 'Previous version',
    edited: 'Last edited {{when}}',
    none: 'No previous version yet. When you come back and change this note, the way it stood is kept here for a week.',
    unreadable: "Couldn't read the previous version",
    restore: 'Restore',
    restored: 'Previous version restored',
    discard: 'Discard',
    discardTitle: 'Discard the previous version?',
    discardMessage: "It can't be brought back. The note stays as it is now.",
    discarded: 'Previous version discarded',
  },
};
