import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedSheet } from '../theme';
import { Icon } from './Icon';

/** What is `veiled` keeps its place, focus and scroll unseen. What is `shut` should not be rendered at all. */
export type Covering = 'none' | 'veiled' | 'shut';

/** A modal is a window of its own, so it has to hide itself. */
export const CoverContext = createContext<Covering>('none');

interface Props {
  covering: Covering;
  children: ReactNode;
}

export function Cover({ covering, children }: Props): ReactElement {
  const styles = useStyles();
  const outer = use(CoverContext);
  return (
    <View style={styles.ground}>
      <CoverContext value={outer === 'none' ? covering : outer}>
        <Coverable>{children}</Coverable>
      </CoverContext>
      {covering === 'veiled' && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          <Icon name="lock" size={40} color="muted" />
        </View>
      )}
    </View>
  );
}

/** Fills its parent, and can be neither seen, heard nor touched under a cover. */
export function Coverable({
  children,
}: Pick<ViewProps, 'children'>): ReactElement {
  const styles = useStyles();
  const covered = use(CoverContext) !== 'none';
  return (
    <View
      // Flattening the view would move its children to a new parent, which takes a field's focus.
      collapsable={false}
      aria-hidden={covered}
      style={[styles.fill, covered && styles.unseen]}
    >
      {children}
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  ground: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
  veil: { alignItems: 'center', justifyContent: 'center' },
}));
