import type { Services } from '../ports/services';
import { assembleNotebook, type Notebook } from './assemble';

const openings = new WeakMap<Services, Promise<Notebook>>();

/** One opening serves the screens and the notification handler alike. A failed one can be tried again. */
export function openNotebook(services: Services): Promise<Notebook> {
  let opening = openings.get(services);
  if (!opening) {
    opening = assembleNotebook(services);
    openings.set(services, opening);
    opening.catch(() => openings.delete(services));
  }
  return opening;
}
