import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExcerpt } from '../../context/notes';
import { useFormat, type Format } from '../../i18n/format';
import type { NoteSummary, Preview } from '../../model/listing';
import { MarkedLine } from './MarkedLine';

interface Props {
  note: NoteSummary;
  search: string;
}

export function PreviewLine({ note, search }: Props): ReactElement {
  return search && note.preview ? (
    <Excerpt note={note} search={search} />
  ) : (
    <Summary preview={note.preview} />
  );
}

function Excerpt({ note, search }: Props): ReactElement {
  const excerpt = useExcerpt(note.id, search);
  if (excerpt === null) return <Summary preview={note.preview} />;
  return (
    <MarkedLine variant="detail" color="muted" text={excerpt} search={search} />
  );
}

function Summary({ preview }: { preview: Preview | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = preview
    ? describe(preview, t, format)
    : t('notes.preview.locked');
  return <MarkedLine variant="detail" color="muted" text={text} search="" />;
}

function describe(preview: Preview, t: TFunction, format: Format): string {
  switch (preview.type) {
    case 'text':
      return preview.line || t('notes.preview.noText');
    case 'checklist': {
      const { done, total, open } = preview;
      if (total === 0) return t('notes.preview.noItems');
      return open
        ? t('notes.preview.progressAndOpen', { done, total, open })
        : t('notes.preview.progress', { done, total });
    }
    case 'audio':
      return preview.durationMs === null
        ? t('notes.preview.noRecording')
        : format.duration(preview.durationMs);
    case 'sketch':
      return t('notes.preview.strokes', { count: preview.strokes });
  }
}
