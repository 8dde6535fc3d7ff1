import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, themedSheet } from '../theme';

interface Props {
  /** Off where a tab bar or a footer already clears the home bar. */
  bottomInset?: boolean;
  /** Uses the whole width, where other screens keep a readable column. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({
  bottomInset = true,
  wide = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: bottomInset ? insets.bottom : 0,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.screen, clearance]}>
      <View style={[styles.content, !wide && styles.column]}>{children}</View>
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: sizes.column },
}));
