import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '../../editing/Draft';
import type {
  AudioBody,
  ChecklistBody,
  SketchBody,
  TextBody,
} from '../../model/note';
import { AudioEditor } from './audio/AudioEditor';
import { ChecklistEditor } from './checklist/ChecklistEditor';
import { SketchEditor } from './sketch/SketchEditor';
import { TextEditor } from './text/TextEditor';

export function EditorBody({ draft }: { draft: Draft }): ReactElement {
  // Converting a note changes its type while it is open.
  const type = useStore(draft.state, state => state.body.type);
  switch (type) {
    case 'text':
      return <TextEditor draft={draft as Draft<TextBody>} />;
    case 'checklist':
      return <ChecklistEditor draft={draft as Draft<ChecklistBody>} />;
    case 'audio':
      return <AudioEditor draft={draft as Draft<AudioBody>} />;
    case 'sketch':
      return <SketchEditor draft={draft as Draft<SketchBody>} />;
  }
}
