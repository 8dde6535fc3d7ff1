import { LIMITS } from '../model/limits';
import type { NoteContent, TextBody } from '../model/note';
import { cleanText, lengthOf, singleSpaced } from '../model/text';
import type { SharedText } from '../ports/links';

/** The subject is the title. One that does not fit a title opens the text instead, so nothing is cut. */
export function contentOfShare(shared: SharedText): NoteContent<TextBody> {
  const subject = singleSpaced(shared.subject);
  const text = cleanText(shared.text).replace(/\r\n?/g, '\n');
  return lengthOf(subject) <= LIMITS.title
    ? { title: subject, body: { type: 'text', text } }
    : { title: '', body: { type: 'text', text: `${subject}\n\n${text}` } };
}
