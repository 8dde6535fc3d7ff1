import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MenuItem } from '../../../components/Menu';
import { Sheet } from '../../../components/Sheet';
import { useOverlay } from '../../../components/useOverlay';
import { useFeedback } from '../../../context/feedback';
import type { Draft } from '../../../editing/Draft';
import { toChecklist, toText } from '../../../model/convert';
import { LIMITS } from '../../../model/limits';
import type { WrittenBody } from '../../../model/note';
import { lengthOf } from '../../../model/text';
import { EditorFrame } from '../frame/EditorFrame';
import { PreviousVersionView } from './PreviousVersionView';
import type { Find } from './useFind';
import { useRefusal } from './useRefusal';
import { WritingToolbar } from './WritingToolbar';

interface Props {
  draft: Draft<WrittenBody>;
  find: Find;
  /** Shown at the far end of the toolbar. */
  tools: ReactNode;
  menu?: readonly MenuItem[];
  children: ReactNode;
}

/** The frame with the tools that text notes and checklists share. */
export function WritingFrame({
  draft,
  find,
  tools,
  menu,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const convert = useConvert(draft);
  // A locked note keeps no previous version.
  const locked = useStore(draft.state, state => state.locked);
  const previous: MenuItem = {
    icon: 'history',
    label: t('tools.previous.title'),
    onPress: sheet.open,
  };
  return (
    <EditorFrame
      draft={draft}
      headingInBody
      menu={[...(menu ?? []), convert, ...(locked ? [] : [previous])]}
      footer={
        <WritingToolbar draft={draft} find={find}>
          {tools}
        </WritingToolbar>
      }
    >
      {children}
      <Sheet {...sheet.props} title={previous.label}>
        <PreviousVersionView draft={draft} onDone={sheet.props.onClose} />
      </Sheet>
    </EditorFrame>
  );
}

function useConvert(draft: Props['draft']): MenuItem {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const refuses = useRefusal('tools.notConverted');
  const isText = useStore(draft.state, state => state.body.type === 'text');
  return {
    icon: 'convert',
    label: t(isText ? 'tools.convert.toChecklist' : 'tools.convert.toText'),
    onPress: () =>
      draft.edit(body => {
        if (body.type === 'text') {
          const checklist = toChecklist(body);
          return refuses(checklist.items) ? body : checklist;
        }
        const converted = toText(body);
        const total = lengthOf(converted.text);
        if (total <= LIMITS.text) return converted;
        toast(
          t('tools.notConverted.textTooLong', { limit: LIMITS.text, total }),
        );
        return body;
      }),
  };
}
