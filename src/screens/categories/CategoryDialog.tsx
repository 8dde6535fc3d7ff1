import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog, DialogActions } from '../../components/Dialog';
import type { OverlayProps } from '../../components/Overlay';
import { TextField } from '../../components/TextField';
import { useCategories, useSaveCategory } from '../../context/categories';
import { failureKey } from '../../context/feedback';
import { InvalidCategoryName, type Category } from '../../model/category';
import { LIMITS } from '../../model/limits';
import { CATEGORY_COLORS } from '../../theme';
import { ColorPicker } from './ColorPicker';

interface FormProps {
  /** Left out to make a new one. */
  category?: Category;
  onClose: () => void;
  /** Called in place of `onClose` after a save. */
  onSaved?: (id: string) => void;
}

export function CategoryDialog({
  category,
  onSaved,
  ...overlay
}: FormProps & OverlayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...overlay}
      holdsInput
      title={t(category ? 'categories.edit' : 'categories.new')}
    >
      <CategoryForm
        category={category}
        onSaved={onSaved}
        onClose={overlay.onClose}
      />
    </Dialog>
  );
}

function CategoryForm({ category, onClose, onSaved }: FormProps): ReactElement {
  const { t } = useTranslation();
  const categories = useCategories();
  const [name, setName] = useState(category?.name ?? '');
  const [color, setColor] = useState(
    () => category?.color ?? leastUsedColor(categories),
  );
  const { mutate, reset, error, isPending } = useSaveCategory(category?.id);

  const save = () => {
    if (!isPending) mutate({ name, color }, { onSuccess: onSaved ?? onClose });
  };
  const problem =
    error instanceof InvalidCategoryName
      ? t(`categories.fault.${error.fault}`, { limit: LIMITS.categoryName })
      : t(failureKey(error));

  return (
    <>
      <TextField
        label={t('categories.name')}
        value={name}
        error={error ? problem : undefined}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={save}
        onChangeText={text => {
          setName(text);
          if (error) reset();
        }}
      />
      <ColorPicker value={color} onChange={setColor} />
      <DialogActions>
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.save')} onPress={save} />
      </DialogActions>
    </>
  );
}

function leastUsedColor(categories: readonly Category[]): string {
  const uses = (hex: string) =>
    categories.filter(({ color }) => color === hex).length;
  return CATEGORY_COLORS.reduce((best, next) =>
    uses(next.hex) < uses(best.hex) ? next : best,
  ).hex;
}
