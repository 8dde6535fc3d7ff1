import { strokeOf } from '../../dev/notebook/generate';
import type { Random } from '../../dev/notebook/random';

const WORDS =
  `milk Milky bread plan Plan2 plan10 Crème creme Straße STRASSE veľmi Молоко ΟΔΟΣ 明天会议室 会议 한글 مُحَمَّد 😀 👍🏽 100% a_b a*b what? [x] don’t don't "quoted" back\\slash ';-- 007 7`.split(
    ' ',
  );

export function randomText(random: Random, mostWords: number) {
  return Array.from({ length: random.between(0, mostWords) }, () =>
    random.pick(WORDS),
  ).join(' ');
}

/** The next thing that a user might do to a search field. */
export function nextSearch(random: Random, typed: string) {
  const letters = Array.from(typed);
  if (random.chance(0.25)) return letters.slice(0, -1).join('');
  const word = typed.split(' ').at(-1);
  const longer = WORDS.filter(
    other => other.startsWith(word) && other !== word,
  );
  if (longer.length === 0) return `${typed} `;
  return typed + Array.from(random.pick(longer).slice(word.length))[0];
}

export function editBody(random: Random, body) {
  switch (body.type) {
    case 'text':
      return {
        ...body,
        text: `${randomText(random, 3)}\n${randomText(random, random.chance(0.03) ? 3000 : 8)}`,
      };
    case 'checklist':
      return { ...body, items: editItems(random, body.items) };
    case 'audio': {
      const clip = {
        file: `${random.uuid()}.m4a`,
        durationMs: random.between(1, 9999),
        waveform: [1, 50],
      };
      return { ...body, clip: random.chance(0.9) ? clip : null };
    }
    case 'sketch': {
      const kept = random.chance(0.3)
        ? random.between(0, body.strokes.length)
        : undefined;
      const drawn = Array.from({ length: random.between(0, 2) }, () =>
        strokeOf(random),
      );
      return {
        ...body,
        width: 360.5,
        height: 560,
        strokes: [...body.strokes.slice(0, kept), ...drawn],
      };
    }
  }
}

function editItems(random: Random, before) {
  const items = [...before];
  for (let edits = random.between(1, 5); edits > 0; edits--) {
    const at = random.between(0, items.length - 1);
    const edit =
      items.length > 0
        ? random.pick(['add', 'add', 'tick', 'type', 'move', 'delete'])
        : 'add';
    if (edit === 'add')
      items.splice(at, 0, {
        id: random.uuid(),
        text: randomText(random, 3),
        checked: false,
      });
    if (edit === 'tick')
      items[at] = { ...items[at], checked: !items[at].checked };
    if (edit === 'type')
      items[at] = { ...items[at], text: randomText(random, 3) };
    if (edit === 'move')
      items.splice(
        random.between(0, items.length - 1),
        0,
        ...items.splice(at, 1),
      );
    if (edit === 'delete') items.splice(at, 1);
  }
  return items;
}
