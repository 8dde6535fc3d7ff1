import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useFormat } from '../../i18n/format';
import type { Findings } from '../../import/importer';

export function Counts({ findings }: { findings: Findings }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { apps, types, trashed, known } = findings;
  const counts = [
    ['text', 'text', types.text],
    ['checklist', 'checklist', types.checklist],
    ['audio', 'audio', types.audio],
    ['trashed', 'delete', trashed],
    ['known', 'duplicate', known],
  ] as const;
  const app = apps.length === 1 && apps[0];
  return (
    <Section
      title={
        app ? t('importing.counts.from', { app }) : t('importing.counts.title')
      }
    >
      {counts
        .filter(([, , count]) => count > 0)
        .map(([kind, icon, count]) => (
          <Row
            key={kind}
            icon={icon}
            label={t(`importing.counts.${kind}`)}
            value={format.number(count)}
          />
        ))}
    </Section>
  );
}
