import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, sizes, spacing, themedSheet } from '../theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';
import { useRoom } from './useRoom';

interface Props extends OverlayProps {
  title: string;
  message?: string;
  /** Buttons, the main one last. */
  actions?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  children,
  ...overlay
}: Props): ReactElement {
  const styles = useStyles();
  const { short } = useRoom();
  return (
    <Overlay {...overlay} label={title} style={styles.centre}>
      <Appear style={[styles.card, short && styles.wide]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {message !== undefined && <AppText color="muted">{message}</AppText>}
          {children}
          {actions ? <DialogActions>{actions}</DialogActions> : null}
        </ScrollView>
      </Appear>
    </Overlay>
  );
}

/** The row of buttons, for a form that draws its own. */
export function DialogActions({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={styles.actions}>{children}</View>;
}

const useStyles = themedSheet(colors => ({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  wide: { maxWidth: sizes.sheet },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
