import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { FREQUENCIES, type Frequency } from '../../model/repeat';
import { sizes, spacing } from '../../theme';

interface Props {
  frequency: Frequency | null;
  onChange: (frequency: Frequency | null) => void;
}

export function RepeatRow({ frequency, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const nameOf = (option: Frequency | null) =>
    t(`reminders.frequency.${option ?? 'never'}`);
  return (
    <>
      <Row
        icon="repeat"
        label={t('reminders.repeat')}
        value={nameOf(frequency)}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <View role="radiogroup" aria-label={t('reminders.repeat')}>
          {[null, ...FREQUENCIES].map(option => (
            <Row
              key={option ?? 'never'}
              label={nameOf(option)}
              selected={option === frequency}
              onPress={() => {
                onChange(option);
                setExpanded(false);
              }}
              style={styles.option}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.target, paddingStart: spacing.xl * 2 },
});
