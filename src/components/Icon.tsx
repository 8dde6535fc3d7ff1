import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorRole } from '../theme';
import { useDirection } from './direction';
import { GLYPHS } from './glyphs';

export type IconName = keyof typeof GLYPHS;

const DIRECTIONAL = new Set<IconName>(['back', 'forward', 'undo', 'redo']);

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** For an icon that says what no words beside it do. */
  label?: string;
}

export function Icon({
  name,
  size = 24,
  color = 'text',
  label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const Glyph = GLYPHS[name];
  const mirrored = useDirection() === 'rtl' && DIRECTIONAL.has(name);
  return (
    <View
      {...(label
        ? { role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.icon, mirrored && styles.mirrored]}
    >
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
