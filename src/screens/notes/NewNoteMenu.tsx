import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Appear } from '../../components/Appear';
import { Button } from '../../components/Button';
import {
  FLOATING_BUTTON_REACH,
  FloatingButton,
} from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Popover, type Anchor } from '../../components/Popover';
import { useOverlay } from '../../components/useOverlay';
import { useRoom } from '../../components/useRoom';
import { useToastClearance } from '../../context/feedback';
import { NOTE_TYPES, type NoteType } from '../../model/note';
import { radii, sizes, spacing } from '../../theme';

export function NewNoteMenu({
  onChoose,
}: {
  onChoose: (type: NoteType) => void;
}): ReactElement {
  const { t } = useTranslation();
  const overlay = useOverlay();
  const buttonRef = useRef<Anchor>(null);
  const { short } = useRoom();
  const { visible, onClose } = overlay.props;
  useToastClearance(FLOATING_BUTTON_REACH);
  return (
    <>
      <FloatingButton
        ref={buttonRef}
        label={t('notes.newNote')}
        aria-expanded={visible}
        onPress={overlay.open}
        style={visible && styles.replaced}
      />
      <Popover
        {...overlay.props}
        label={t('notes.newNote')}
        anchorRef={buttonRef}
        placement="over"
      >
        <Appear motion="rise" style={styles.fan}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.types, short && styles.paired]}
          >
            {NOTE_TYPES.map(type => (
              <Button
                key={type}
                variant="tonal"
                icon={type}
                label={t(`notes.type.${type}`)}
                aria-label={t(`notes.new.${type}`)}
                onPress={() => overlay.closeThen(() => onChoose(type))}
                style={styles.type}
              />
            ))}
          </ScrollView>
        </Appear>
        <IconButton
          icon="close"
          variant="filled"
          size={sizes.floatingButton}
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </Popover>
    </>
  );
}

const styles = StyleSheet.create({
  replaced: { opacity: 0 },
  fan: { flexShrink: 1 },
  types: { alignItems: 'flex-end', gap: spacing.sm },
  paired: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: 340,
  },
  type: { gap: 12, minHeight: sizes.floatingButton },
  close: {
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    borderRadius: radii.button,
  },
});
