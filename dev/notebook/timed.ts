import { newItem } from '../../src/model/checklistTyping';
import { newNote } from '../../src/model/content';
import type { Body } from '../../src/model/note';
import { openNotebook } from '../../src/notebook/open';
import type { Services } from '../../src/ports/services';
import { storeTune } from '../sample/tune';
import { fillNotebook, strokeOf } from './generate';
import { Random } from './random';

/** Whatever its size, the list starts with a small note of each type, and then the three largest. */
export async function fillForTiming(
  services: Services,
  notes: number,
): Promise<void> {
  const { store } = await openNotebook(services);
  const random = new Random(1);
  const small = Object.entries<Body>({
    'Short checklist': {
      type: 'checklist',
      items: Array.from({ length: 20 }, (_, index) =>
        newItem({ text: `Something to do on day ${index}`, checked: false }),
      ),
    },
    Recording: { type: 'audio', clip: await storeTune(services.files) },
    'Small sketch': {
      type: 'sketch',
      width: 360,
      height: 560,
      strokes: Array.from({ length: 20 }, () => strokeOf(random)),
    },
  }).map(([title, body]) => newNote({ title, body }, services.clock.now()));
  await store.notes.add(small);
  await fillNotebook(store, { seed: 1, notes: notes - small.length });
  await store.notes.settle();
}
