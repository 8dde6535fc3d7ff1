export default {
  canvas: 'Canvas',
  canvasHint: 'Draw with one finger. Move and zoom the page with two.',
  colour: 'Pen colour',
  colours: {
    black: 'Black',
    red: 'Red',
    orange: 'Orange',
    green: 'Green',
    blue: 'Blue',
    purple: 'Purple',
  },
  width: 'Pen width',
  widths: { thin: 'Thin', medium: 'Medium', thick: 'Thick' },
  eraser: 'Eraser',
  fit: 'Fit page',
  clear: 'Clear',
  clearTitle: 'Clear the sketch?',
  clearMessage:
    'This removes every stroke. You can undo it until you leave the note.',
  full: "This sketch is full, so that stroke wasn't added. Start a new sketch to keep drawing.",
};
