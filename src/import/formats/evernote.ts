import { writeLines, type Line } from '../../model/checklistLines';
import { Embedded } from '../Embedded';
import { stemOf } from '../entry';
import { momentOf } from '../fields';
import type { Attachment, Format, FoundNote } from '../format';
import { grouped } from '../grouped';
import { readHtml } from '../html';
import { childrenOf, readXml, rootOf, valueOf, type XmlElement } from '../xml';

type Files = WeakMap<XmlElement, Embedded>;

/** An ENEX file is one notebook, named after it. */
export const evernote: Format = {
  app: 'Evernote',
  recognises: ({ start }) => rootOf(start) === 'en-export',
  read({ entry }, reading) {
    const files: Files = new WeakMap();
    const notebook = stemOf(entry.name);

    function onData(element: XmlElement, text: string) {
      files.set(element, (files.get(element) ?? new Embedded()).add(text));
    }

    const wanted = { records: ['note'], onData };
    return readXml(entry, reading.workshop.pace, wanted, note =>
      reading.addOne(valueOf(note, 'title'), () => ({
        ...noteOf(note, files),
        notebook,
      })),
    );
  },
};

function noteOf(note: XmlElement, files: Files): FoundNote {
  const attribute = (name: string) => valueOf(note, 'note-attributes', name);
  const { body, pictures, encrypted } = contentOf(note);
  const times = childrenOf(note, 'task')
    .filter(task => !isDone(task))
    .flatMap(task => childrenOf(task, 'reminder'))
    .map(reminder => valueOf(reminder, 'reminderdate'));
  if (!attribute('reminder-done-time')) times.push(attribute('reminder-time'));
  return {
    title: valueOf(note, 'title'),
    body,
    labels: childrenOf(note, 'tag').map(tag => tag.text),
    links: [attribute('source-url')],
    createdAt: momentOf(valueOf(note, 'created')),
    updatedAt: momentOf(valueOf(note, 'updated')),
    reminders: times.map(time => ({ at: momentOf(time) })),
    attachments: [
      ...childrenOf(note, 'resource').map(each => attachmentOf(each, files)),
      ...pictures,
    ],
    remarks: encrypted ? ['encryptedEvernote'] : [],
  };
}

function contentOf(note: XmlElement) {
  const groups = taskGroupsOf(note);
  let encrypted = false;
  const { text, pictures } = readHtml(
    valueOf(note, 'content'),
    (name, { checked = '', style = '' }, lines) => {
      if (name === 'en-todo') lines.box(/true/i.test(checked));
      if (name === 'en-crypt') return (encrypted = true);
      if (!/--en-task-group:\s*true/.test(style)) return false;
      // The placeholder's own words only say that tasks are not supported.
      const id = /--en-id:\s*([^;\s]+)/.exec(style)?.[1] ?? '';
      lines.write(writeLines(groups.get(id) ?? []));
      groups.delete(id);
      return true;
    },
  );
  const unplaced = writeLines([...groups.values()].flat());
  const body = [text, unplaced].filter(Boolean).join('\n');
  return { body, pictures, encrypted };
}

function taskGroupsOf(note: XmlElement): Map<string, Line[]> {
  const tasks = childrenOf(note, 'task')
    .map(task => ({ task, weight: valueOf(task, 'sortweight') }))
    .sort((a, b) => Number(a.weight > b.weight) - Number(a.weight < b.weight));
  return grouped(
    tasks.map(({ task }) => [
      valueOf(task, 'taskgroupnotelevelid'),
      { text: valueOf(task, 'title'), checked: isDone(task) },
    ]),
  );
}

function isDone(task: XmlElement): boolean {
  return /^completed$/i.test(valueOf(task, 'taskstatus'));
}

function attachmentOf(resource: XmlElement, files: Files): Attachment {
  const name = valueOf(resource, 'resource-attributes', 'file-name');
  const [data] = childrenOf(resource, 'data');
  const entry = data && files.get(data)?.entry(name);
  return { name, type: valueOf(resource, 'mime'), entry };
}
