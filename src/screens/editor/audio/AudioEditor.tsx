import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IDLE } from '../../../audio/recording';
import type { AudioDraft } from '../../../audio/take';
import { Banner } from '../../../components/Banner';
import { useRoom } from '../../../components/useRoom';
import { useNotebook } from '../../../context/notebook';
import { useOpenSettings } from '../../../context/systemSettings';
import { spacing } from '../../../theme';
import { EditorFrame } from '../frame/EditorFrame';
import { NoteHeading } from '../frame/NoteHeading';
import { PlayerView } from './PlayerView';
import { RecorderView } from './RecorderView';

interface Props {
  draft: AudioDraft;
}

export function AudioEditor({ draft }: Props): ReactElement {
  const { recording } = useNotebook().audio;
  const { short } = useRoom();
  useEffect(() => () => void recording.leave(draft.id), [recording, draft]);
  return (
    <EditorFrame draft={draft} headingInBody titleInHeader={short}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {!short && (
          <View style={styles.heading}>
            <NoteHeading draft={draft} />
          </View>
        )}
        <AudioContent draft={draft} />
      </ScrollView>
    </EditorFrame>
  );
}

function AudioContent({ draft }: Props): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const { audio } = useNotebook();
  const clip = useStore(draft.state, ({ body }) => body.clip);
  const state = useStore(audio.recording.state, current =>
    current.noteId === draft.id ? current : IDLE,
  );

  function record() {
    Keyboard.dismiss();
    void audio.recording.start(draft);
  }

  return (
    <>
      {state.refusal && (
        <Banner
          message={t(`audio.refusal.${state.refusal}`)}
          {...(state.refusal === 'microphone' && {
            icon: 'micOff',
            action: {
              label: t('common.openSettings'),
              onPress: () => openSettings(),
            },
          })}
        />
      )}
      {clip && state.phase === 'idle' ? (
        <PlayerView
          key={clip.file}
          noteId={draft.id}
          clip={clip}
          onRecord={record}
        />
      ) : (
        <RecorderView state={state} onRecord={record} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { marginBottom: spacing.md },
});
