export default {
  title: 'Title',
  text: 'Note text',
  textPlaceholder: 'Start writing',
  category: 'Category: {{name}}',
  status: { pending: 'Saving…', saved: 'Saved', failed: 'Not saved' },
  saveFailed: "Couldn't save – your changes are kept while the app is open",
  unlisted: 'Kept only while the app is open',
  missing: 'Note no longer exists',
  unreadable: "Couldn't open this note",
  unreadableHint: 'Nothing in it has been changed.',
  didNotFit: {
    title_one:
      "A title holds up to {{limit, number}} characters. {{count, number}} character didn't fit.",
    title_other:
      "A title holds up to {{limit, number}} characters. The last {{count, number}} that you added didn't fit.",
    text_one:
      "A note holds up to {{limit, number}} characters. {{count, number}} character didn't fit.",
    text_other:
      "A note holds up to {{limit, number}} characters. The last {{count, number}} that you added didn't fit.",
    itemText_one:
      "An item holds up to {{limit, number}} characters. {{count, number}} character didn't fit.",
    itemText_other:
      "An item holds up to {{limit, number}} characters. The last {{count, number}} that you added didn't fit.",
  },
};
