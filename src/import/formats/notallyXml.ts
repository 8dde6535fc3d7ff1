import { momentOf } from '../fields';
import type { Format, FoundNote } from '../format';
import { childrenOf, readXml, rootOf, valueOf, type XmlElement } from '../xml';
import { NOTALLY } from './notally';

/** The backup of early versions of Notally. */
export const notallyXml: Format = {
  app: NOTALLY,
  recognises: ({ start }) => rootOf(start) === 'exported-notes',
  read: ({ entry }, reading) =>
    readXml(entry, reading.workshop.pace, { records: ['note', 'list'] }, note =>
      reading.addOne(entry.name, () => noteOf(note)),
    ),
};

function noteOf(note: XmlElement): FoundNote {
  const items = childrenOf(note, 'item').map(item => ({
    text: valueOf(item, 'text'),
    checked: valueOf(item, 'checked') === 'true',
  }));
  return {
    title: valueOf(note, 'title'),
    body:
      note.name === 'list' || items.length > 0
        ? items
        : (childrenOf(note, 'body')[0]?.text ?? ''),
    labels: childrenOf(note, 'label').map(label => label.text),
    createdAt: momentOf(valueOf(note, 'date-created')),
    pinned: valueOf(note, 'pinned') === 'true',
    archived: note.parent === 'archived-notes',
    trashed: note.parent === 'deleted-notes',
  };
}
