import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { clipFileOf } from '../../model/content';
import type { Body, NoteContent } from '../../model/note';
import { cleanText } from '../../model/text';
import type { Crypto } from '../../ports/crypto';
import { SealBroken } from '../../ports/sealer';
import { digesting, digestOf } from '../../streams/digest';
import type { Needs } from '../needs';

/** Equal for notes that the user could not tell apart. It is never stored, since it would give away a short secret. */
export function fingerprintOf(
  crypto: Crypto,
  { title, body }: NoteContent,
  clipDigest?: string,
): string {
  const parts = [cleanText(title), body.type, essenceOf(body), clipDigest];
  return digestOf(crypto, utf8fromStringLoose(JSON.stringify(parts)));
}

/** Null for a note that is gone or whose seal is broken. Throws `LockClosed`. */
export async function storedFingerprint(
  { crypto, store, vault }: Needs,
  id: string,
): Promise<string | null> {
  try {
    const note = await store.notes.get(id);
    if (!note) return null;
    const file = clipFileOf(note.body);
    const clip = file === null ? null : await vault.read(id, file);
    const digest = clip && (await digesting(crypto, clip.source).digest());
    return fingerprintOf(crypto, note, digest ?? undefined);
  } catch (error) {
    if (error instanceof SealBroken) return null;
    throw error;
  }
}

function essenceOf(body: Body): unknown {
  switch (body.type) {
    case 'text':
      return cleanText(body.text);
    case 'checklist':
      return body.items.map(item => [cleanText(item.text), item.checked]);
    case 'audio':
      return null;
    case 'sketch':
      return [
        body.width,
        body.height,
        body.strokes.map(one => [one.color, one.width, one.erase, one.points]),
      ];
  }
}
