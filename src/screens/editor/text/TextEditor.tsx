import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { TextField } from '../../../components/TextField';
import type { Draft } from '../../../editing/Draft';
import type { TextBody } from '../../../model/note';
import { spacing } from '../../../theme';
import { EditorFrame } from '../frame/EditorFrame';
import { MARGIN, TOOLBAR_HEIGHT } from '../frame/measures';
import { NoteHeading } from '../frame/NoteHeading';
import { Toolbar, UndoRedo } from '../frame/Toolbar';
import { useLimit } from '../frame/useLimit';

export function TextEditor({
  draft,
}: {
  draft: Draft<TextBody>;
}): ReactElement {
  return (
    <EditorFrame
      draft={draft}
      headingInBody
      footer={
        <Toolbar>
          <UndoRedo draft={draft} />
        </Toolbar>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={TOOLBAR_HEIGHT + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <NoteHeading draft={draft} />
        <BodyField draft={draft} />
      </KeyboardAwareScrollView>
    </EditorFrame>
  );
}

function BodyField({ draft }: { draft: Draft<TextBody> }): ReactElement {
  const { t } = useTranslation();
  const fit = useLimit('text');
  const text = useStore(draft.state, state => state.body.text);
  return (
    <TextField
      bare
      multiline
      variant="note"
      label={t('editor.text')}
      placeholder={t('editor.textPlaceholder')}
      value={text}
      scrollEnabled={false}
      onChangeText={typed =>
        draft.edit(body => ({ ...body, text: fit(body.text, typed) }), 'text')
      }
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  text: { flexGrow: 1, padding: MARGIN, textAlignVertical: 'top' },
});
