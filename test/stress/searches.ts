import { generateNotes } from '../../dev/notebook/generate';
import { Random } from '../../dev/notebook/random';
import { searchableText } from '../../src/model/preview';
import { SORT_ORDERS } from '../../src/model/settings';
import { allPages, openTestStore } from '../store';
import { assertSame, categoriesOf, Model, SHELVES } from './model';
import { nextWrite, someCategory, someNote } from './writes';

/**
 * Searches agree with the model in a notebook of real size and vocabulary, where
 * rare words are sifted and long notes span many rows. Writes come between keystrokes.
 */
export async function checkSearches(
  seed: number,
  size: number,
  searches: number,
) {
  const rig = await openTestStore();
  const { store, sql } = rig;
  const model = new Model();
  const random = new Random(seed);
  for (const note of generateNotes({ seed, notes: size }, [])) {
    const archived = random.chance(0.1);
    model.notes.set(note.id, { ...note, archived, categoryId: null });
  }
  await store.notes.add([...model.notes.values()]);
  const done = { keystrokes: 0, sifted: 0 };

  /** A few characters from anywhere in a note, so often across the ends of words. */
  function someLetters() {
    const { title, body } = someNote(model, random);
    const letters = Array.from(`${title} ${searchableText(body)}`);
    const start = random.between(0, letters.length - 1);
    return letters.slice(start, start + random.between(1, 12));
  }

  for (let search = 0; search < searches; search++) {
    const letters = someLetters();
    let scope;
    for (let typed = random.between(1, 6); typed <= letters.length; typed++) {
      if (random.chance(0.1)) await nextWrite(model, random, size).run(rig);
      if (!scope || random.chance(0.15)) {
        scope = {
          shelf: random.chance(0.8) ? 'notes' : random.pick(SHELVES),
          sort: random.pick(SORT_ORDERS),
          categoryId: random.chance(0.2)
            ? someCategory(model, random)
            : undefined,
        };
      }
      const query = { ...scope, search: letters.slice(0, typed).join('') };
      const { idOf } = await categoriesOf(store);
      const asked = { ...query, categoryId: idOf(query.categoryId) };
      const expected = model.matches(query).map(({ id }) => id);

      sql.log.length = 0;
      sql.full = random.chance(0.5);
      assertSame(
        (await allPages(store, asked)).map(({ id }) => id),
        expected,
      );
      assertSame(await store.listing.ids(asked), expected);
      sql.full = false;
      done.keystrokes++;
      if (sql.log.some(isSifting)) done.sifted++;
    }
  }
  await rig.dispose();
  return done;
}

export function isSifting({ sql }) {
  return sql.includes('SELECT DISTINCT note');
}
