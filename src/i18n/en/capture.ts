export default {
  unknownLink: "Privacy Notes can't open that link.",
  noText: 'There was no text to save. Share text, not a file.',
  tooLong: 'That text is too long for a note',
  tooLongHint:
    'It has {{length}} characters, and a note holds {{limit}}. Nothing was saved. Share it in smaller parts.',
};
