import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Dot } from '../../../components/Dot';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { PEN_COLORS, PEN_WIDTHS } from '../../../model/sketch/pens';
import { radii, themedSheet, useTheme } from '../../../theme';
import type { Easel } from './Easel';

interface Props {
  readonly easel: Easel;
}

export function Colours({
  easel,
  perRow,
}: Props & { readonly perRow: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pen = useStore(easel.state, state => state.pen);
  return (
    <View
      role="radiogroup"
      aria-label={t('sketch.colour')}
      style={styles.colours}
    >
      {PEN_COLORS.map(({ name, color }) => {
        const chosen = !pen.erase && pen.color === color;
        return (
          <View
            key={name}
            style={[styles.cell, { width: `${Math.floor(100 / perRow)}%` }]}
          >
            <Touchable
              role="radio"
              aria-label={t(`sketch.colours.${name}`)}
              aria-checked={chosen}
              onPress={() => easel.choose({ color, erase: false })}
              style={[styles.choice, chosen && styles.ring]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function Widths({ easel }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const chosen = useStore(easel.state, state => state.pen.width);
  return (
    <View
      role="radiogroup"
      aria-label={t('sketch.width')}
      style={styles.widths}
    >
      {PEN_WIDTHS.map(({ name, width }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`sketch.widths.${name}`)}
          aria-checked={width === chosen}
          onPress={() => easel.choose({ width })}
          style={[styles.choice, width === chosen && styles.filled]}
        >
          <Dot color={colors.text} size={width + 3} />
        </Touchable>
      ))}
    </View>
  );
}

export function Eraser({ easel }: Props): ReactElement {
  const { t } = useTranslation();
  const erasing = useStore(easel.state, state => state.pen.erase);
  return (
    <IconButton
      role="switch"
      aria-checked={erasing}
      icon="eraser"
      label={t('sketch.eraser')}
      variant={erasing ? 'filled' : 'plain'}
      onPress={() => easel.choose({ erase: !erasing })}
    />
  );
}

const useStyles = themedSheet(colors => ({
  colours: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { alignItems: 'center' },
  widths: { flexDirection: 'row' },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: { borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primaryContainer },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
