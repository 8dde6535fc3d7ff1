import type { TFunction } from 'i18next';
import { displayTitle } from '../i18n/format';
import { NOTE_TYPES } from '../model/note';
import type { Reason } from './remarks';

export function reasonText(t: TFunction, { key, limit = 0 }: Reason): string {
  return t(`importing.reasons.${key}`, { limit });
}

/** The names that our exports give to notes without a title. */
export function untitledNames(t: TFunction): string[] {
  return NOTE_TYPES.map(type => displayTitle(t, { title: '', type }));
}
