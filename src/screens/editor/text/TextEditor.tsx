import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import type { Draft } from '../../../editing/Draft';
import type { TextBody } from '../../../model/note';
import { keystrokeKind } from '../../../model/typing';
import { createWordCounter } from '../../../model/wordCount';
import { spacing } from '../../../theme';
import { BodyField } from '../frame/BodyField';
import { MARGIN, TOOLBAR_HEIGHT } from '../frame/measures';
import { NoteHeading } from '../frame/NoteHeading';
import { useLimit } from '../frame/useLimit';
import { useFind } from '../tools/useFind';
import { WritingFrame } from '../tools/WritingFrame';
import { SearchedText } from './SearchedText';

interface Props {
  draft: Draft<TextBody>;
}

export function TextEditor({ draft }: Props): ReactElement {
  const find = useFind(draft);
  const pageRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [caret, setCaret] = useState(() =>
    draft.state.getState().status === 'empty' ? 0 : null,
  );
  const writeAt = (offset: number | null) => {
    find.setSearch(null);
    setCaret(offset);
  };
  return (
    <WritingFrame draft={draft} find={find} tools={<WordCount draft={draft} />}>
      <KeyboardAwareScrollView
        ref={pageRef}
        bottomOffset={TOOLBAR_HEIGHT + spacing.lg}
        extraKeyboardSpace={spacing.lg}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <NoteHeading draft={draft} onNext={() => writeAt(0)} />
        {find.search === null ? (
          <NoteText
            draft={draft}
            caret={caret}
            onCaretPlaced={() => setCaret(null)}
          />
        ) : (
          <SearchedText
            draft={draft}
            find={find}
            onScrollTo={y => pageRef.current?.scrollTo({ y, animated: false })}
            onPress={() => writeAt(find.matches[find.index]?.end ?? null)}
            style={styles.text}
          />
        )}
      </KeyboardAwareScrollView>
    </WritingFrame>
  );
}

/** With the word count, all that a keystroke renders. */
function NoteText({
  draft,
  ...request
}: Props & { caret: number | null; onCaretPlaced: () => void }): ReactElement {
  const { t } = useTranslation();
  const fit = useLimit('text');
  const value = useStore(draft.state, state => state.body.text);
  const type = (typed: string) => {
    const before = draft.state.getState().body.text;
    const text = fit(before, typed);
    if (text === before) return;
    draft.edit(body => ({ ...body, text }), keystrokeKind(before, text));
  };
  return (
    <BodyField
      {...request}
      label={t('editor.text')}
      placeholder={t('editor.textPlaceholder')}
      value={value}
      onChangeText={type}
      style={[styles.text, styles.field]}
    />
  );
}

function WordCount({ draft }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [countOf] = useState(createWordCounter);
  // Convert changes the body's type a moment before this editor leaves.
  const count = useStore(draft.state, ({ body }) =>
    body.type === 'text' ? countOf(body.text) : 0,
  );
  if (count === 0) return null;
  return (
    <AppText
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={1.5}
      style={styles.count}
    >
      {t('tools.words', { count })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  text: {
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    paddingBottom: spacing.xl,
  },
  field: { flexGrow: 1, flexShrink: 0, verticalAlign: 'top' },
  count: { flexShrink: 1, marginEnd: 12 },
});
