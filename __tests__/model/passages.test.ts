import fc from 'fast-check';
import { passagesOf } from '../../src/model/passages';

test('passages hold the whole text at their offsets, and only the last can end in a break', () => {
  const piece = fc.constantFrom('\n', '\r\n', 'a', '😀', 'word '.repeat(300));
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), pieces => {
      const whole = pieces.join('');
      const passages = passagesOf(whole);
      expect(passages.map(({ text }) => text).join('\n')).toBe(whole);
      for (const { start, text } of passages) {
        expect(whole.startsWith(text, start)).toBe(true);
        expect(text === '').toBe(whole === '');
      }
      for (const { text } of passages.slice(0, -1)) {
        expect(text).not.toMatch(/[\n\r]$/);
      }
    }),
    { seed: 1 },
  );
});

test('a long text of short lines has no long passage', () => {
  const passages = passagesOf('A line of a long note\n\n'.repeat(4000));
  expect(Math.max(...passages.map(({ text }) => text.length))).toBeLessThan(
    2100,
  );
});
