import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TextField } from '../../../components/TextField';
import type { Draft } from '../../../editing/Draft';
import { onOneLine } from '../../../model/typing';
import { spacing } from '../../../theme';
import { MARGIN } from './measures';
import { useLimit } from './useLimit';

export interface TitleProps {
  draft: Draft;
  inHeader?: boolean;
  autoFocus?: boolean;
  onFocus?: () => void;
  /** Where Enter leads. */
  onNext?: () => void;
}

export function TitleField({
  draft,
  inHeader = false,
  onNext,
  ...focus
}: TitleProps): ReactElement {
  const { t } = useTranslation();
  const fit = useLimit('title');
  const title = useStore(draft.state, state => state.title);
  return (
    <TextField
      bare
      variant={inHeader ? 'heading' : 'title'}
      label={t('editor.title')}
      placeholder={t('editor.title')}
      value={title}
      {...focus}
      multiline={!inHeader}
      scrollEnabled={inHeader}
      maxFontSizeMultiplier={1.5}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      onChangeText={typed => {
        // Some keyboards send Enter as a line break.
        if (typed !== title && typed.replace('\n', '') === title) onNext?.();
        else draft.setTitle(fit(title, onOneLine(typed)));
      }}
      style={!inHeader && styles.title}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: MARGIN, paddingVertical: spacing.sm },
});
