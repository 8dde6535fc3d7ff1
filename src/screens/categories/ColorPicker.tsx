import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Touchable } from '../../components/Touchable';
import { useRoom } from '../../components/useRoom';
import { CATEGORY_COLORS, radii, spacing, themedSheet } from '../../theme';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { short } = useRoom();
  return (
    <View
      role="radiogroup"
      aria-label={t('categories.colour')}
      style={styles.grid}
    >
      {CATEGORY_COLORS.map(({ name, hex }) => (
        <View key={name} style={[styles.cell, short && styles.inOneRow]}>
          <Touchable
            role="radio"
            aria-label={t(`categories.colours.${name}`)}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={[styles.swatch, hex === value && styles.chosen]}
          >
            <Dot color={hex} size={36} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '25%', alignItems: 'center' },
  inOneRow: { width: '12.5%' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chosen: { borderWidth: 2, borderColor: colors.text },
}));
