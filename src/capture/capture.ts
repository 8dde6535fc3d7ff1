import type { Drafts, NewDraft } from '../editing/drafts';
import { newId } from '../model/id';
import { LIMITS } from '../model/limits';
import { createMailbox } from '../model/mailbox';
import { lengthOf } from '../model/text';
import type { Arrival, Links, SharedText } from '../ports/links';
import { parseLink } from './link';
import { contentOfShare } from './sharedText';

export type Captured =
  | {
      readonly kind: 'editor';
      readonly noteId: string;
      readonly create?: NewDraft;
    }
  | { readonly kind: 'unknownLink' }
  | { readonly kind: 'noText' }
  | { readonly kind: 'tooLong'; readonly length: number };

export interface Capture {
  /** Starts collecting arrivals, and returns the function that stops it. */
  run(): () => void;
  /** Arrivals wait, untouched, while nobody listens. */
  listen(listener: (captured: Captured) => void): () => void;
}

export function createCapture(links: Links, drafts: Drafts): Capture {
  const arrivals = createMailbox<Arrival>();
  return {
    run: () => links.subscribe(arrivals.post),
    listen: show =>
      arrivals.receive(arrival =>
        show(
          arrival.kind === 'link' ? follow(arrival.url) : keep(arrival, drafts),
        ),
      ),
  };
}

function follow(url: string): Captured {
  const link = parseLink(url);
  if (!link) return { kind: 'unknownLink' };
  return link.kind === 'note'
    ? { kind: 'editor', noteId: link.id }
    : { kind: 'editor', noteId: newId(), create: { type: link.type } };
}

function keep(shared: SharedText, drafts: Drafts): Captured {
  const content = contentOfShare(shared);
  // A shared file comes with its name as the subject, and no text.
  if (!content.body.text.trim()) return { kind: 'noText' };
  const length = lengthOf(content.body.text);
  if (length > LIMITS.text) return { kind: 'tooLong', length };

  // Unlike a direct write, a draft stays in memory and retries while the disk is full.
  const draft = drafts.create({ type: 'text' });
  draft.replace(content);
  void draft.release();
  return { kind: 'editor', noteId: draft.id };
}
