import type { i18n } from 'i18next';
import { createI18n } from '../i18n';
import type { Services } from '../ports/services';

const catalogues = new WeakMap<Services, i18n>();

/** Kept apart from the notebook, because a notebook that fails to open needs words too. */
export function wordingFor(services: Services): i18n {
  const wording = catalogues.get(services) ?? createI18n();
  catalogues.set(services, wording);
  return wording;
}
