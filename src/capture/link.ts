import { NOTE_TYPES, type NoteType } from '../model/note';

type Link =
  | { readonly kind: 'new'; readonly type: NoteType }
  | { readonly kind: 'note'; readonly id: string };

const LINK = /^privacynotes:\/\/(new|note)\/([\w-]{1,64})\/?(?:[?#]|$)/i;

/** A link can only open an editor. Its query and fragment are ignored, so it carries no content or command. */
export function parseLink(url: string): Link | null {
  const [, place, name] = LINK.exec(url) ?? [];
  if (!place || !name) return null;
  if (place.toLowerCase() === 'note') return { kind: 'note', id: name };
  const type = NOTE_TYPES.find(known => known === name.toLowerCase());
  return type ? { kind: 'new', type } : null;
}
