import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Header } from '../../../components/Header';
import { Menu, type MenuItem } from '../../../components/Menu';
import { Screen } from '../../../components/Screen';
import { useToastClearance } from '../../../context/feedback';
import { useNoteActions } from '../../../context/noteActions';
import type { Draft } from '../../../editing/Draft';
import { sizes, themedSheet } from '../../../theme';
import { ReminderBell } from '../../reminders/ReminderBell';
import { NoteDetails, NoteHeading } from './NoteHeading';
import { SaveFailureBanner } from './SaveFailureBanner';
import { TitleField } from './TitleField';

interface Props {
  draft: Draft;
  /** For a body that wants the whole screen. */
  titleInHeader?: boolean;
  /** The body draws `NoteHeading` itself, so that it scrolls out of the keyboard's way. */
  headingInBody?: boolean;
  /** Sits on a bar that clears the home bar and rides on the keyboard. */
  footer?: ReactNode;
  /** Listed before the actions that every note has. */
  menu?: readonly MenuItem[];
  children: ReactNode;
}

export function EditorFrame({
  draft,
  titleInHeader = false,
  headingInBody = false,
  footer,
  menu,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const detailsInHeader = titleInHeader && width > height;
  const clearance = {
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={styles.fill}>
      <Screen bottomInset={!footer} wide={titleInHeader}>
        <Header
          onBack={() => navigation.goBack()}
          title={titleInHeader && <TitleField draft={draft} inHeader />}
        >
          {detailsInHeader && <NoteDetails draft={draft} />}
          <ReminderBell draft={draft} />
          <NoteMenu draft={draft} menu={menu} />
        </Header>
        <SaveFailureBanner />
        {titleInHeader
          ? !detailsInHeader && <NoteDetails draft={draft} />
          : !headingInBody && <NoteHeading draft={draft} />}
        <View style={styles.fill}>{children}</View>
      </Screen>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, clearance]}
        >
          <FooterColumn>{footer}</FooterColumn>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function FooterColumn({ children }: Pick<Props, 'children'>): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.column}
    >
      {children}
    </View>
  );
}

/** Apart from the frame, because its actions change with every save. */
function NoteMenu({
  draft,
  menu,
}: Pick<Props, 'draft' | 'menu'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = useStore(draft.state, state => state.body.type);
  const actions = useNoteActions({
    ids: [draft.id],
    type,
    place: 'editor',
    onDone: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Menu
      label={t('common.moreOptions')}
      items={[...(menu ?? []), ...actions]}
    />
  );
}

const useStyles = themedSheet(colors => ({
  fill: { flex: 1 },
  footer: { alignItems: 'center', backgroundColor: colors.surface },
  column: { width: '100%', maxWidth: sizes.column },
}));
