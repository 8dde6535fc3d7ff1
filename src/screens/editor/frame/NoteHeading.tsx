import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { useOverlay } from '../../../components/useOverlay';
import { useCategories } from '../../../context/categories';
import type { Draft } from '../../../editing/Draft';
import { spacing } from '../../../theme';
import { CategorySheet } from '../../categories/CategorySheet';
import { MARGIN } from './measures';
import { TitleField, type TitleProps } from './TitleField';

interface Props {
  draft: Draft;
}

export function NoteHeading(props: Omit<TitleProps, 'inHeader'>): ReactElement {
  return (
    <View>
      <TitleField {...props} />
      <NoteDetails draft={props.draft} />
    </View>
  );
}

export function NoteDetails({ draft }: Props): ReactElement {
  return (
    <View style={styles.details}>
      <CategoryChip draft={draft} />
      <SaveState draft={draft} />
    </View>
  );
}

function CategoryChip({ draft }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const categoryId = useStore(draft.state, state => state.categoryId);
  const category = useCategories().find(({ id }) => id === categoryId);
  const name = category?.name ?? t('common.uncategorised');
  return (
    <>
      <Chip
        label={name}
        aria-label={t('editor.category', { name })}
        dot={category?.color}
        trailingIcon="chevronDown"
        onPress={sheet.open}
      />
      <CategorySheet
        {...sheet.props}
        selected={category?.id ?? null}
        onPick={id => draft.setCategory(id)}
      />
    </>
  );
}

function SaveState({ draft }: Props): ReactElement | null {
  const { t } = useTranslation();
  const status = useStore(draft.state, state => state.status);
  const locked = useStore(draft.state, state => state.locked);
  if (status === 'empty') return null;
  return (
    <View style={styles.state}>
      {locked && (
        <Icon name="lock" size={16} color="muted" label={t('lock.locked')} />
      )}
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t(`editor.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: MARGIN,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
