import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useNotebook } from '../../context/notebook';
import { useFormat } from '../../i18n/format';
import { withPicked } from '../../reminders/times';
import { useTheme } from '../../theme';

interface Props {
  mode: 'date' | 'time';
  at: number;
  now: number;
  onChange: (at: number) => void;
}

export function MomentRow({ mode, at, now, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { toast } = useFeedback();
  const { services } = useNotebook();
  const label = t(`reminders.${mode}`);
  const icon = mode === 'date' ? 'calendar' : 'clock';
  return (
    <services.MomentPicker
      mode={mode}
      label={label}
      value={new Date(at)}
      colors={colors}
      onPick={picked => onChange(withPicked(at, mode, picked))}
      onError={() => toast(t('common.failed'))}
      renderRow={way =>
        'control' in way ? (
          <Row icon={icon} label={label} trailing={way.control} />
        ) : (
          <Row
            icon={icon}
            label={label}
            value={format[mode](at, now)}
            onPress={way.open}
          />
        )
      }
    />
  );
}
