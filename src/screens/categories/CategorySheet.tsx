import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot } from '../../components/Dot';
import type { OverlayProps } from '../../components/Overlay';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useOverlay } from '../../components/useOverlay';
import { useCategories } from '../../context/categories';
import { CategoryDialog } from './CategoryDialog';

interface Props extends OverlayProps {
  /** Null is Uncategorised. */
  selected?: string | null;
  /** `onClose` follows it. */
  onPick: (categoryId: string | null) => void;
}

export function CategorySheet({
  selected,
  onPick,
  ...overlay
}: Props): ReactElement {
  const { t } = useTranslation();
  const categories = useCategories();
  const creating = useOverlay();
  const pick = (categoryId: string | null) => {
    onPick(categoryId);
    overlay.onClose();
  };
  return (
    <Sheet {...overlay} title={t('categories.choose')}>
      <View role="radiogroup" aria-label={t('categories.title')}>
        {categories.map(({ id, name, color }) => (
          <Row
            key={id}
            leading={<Dot color={color} size={22} />}
            label={name}
            selected={id === selected}
            onPress={() => pick(id)}
          />
        ))}
        <Row
          icon="category"
          label={t('common.uncategorised')}
          selected={selected === null}
          onPress={() => pick(null)}
        />
      </View>
      <Row icon="add" label={t('categories.new')} onPress={creating.open} />
      <CategoryDialog
        {...creating.props}
        onSaved={id => creating.closeThen(() => pick(id))}
      />
    </Sheet>
  );
}
