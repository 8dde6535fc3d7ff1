import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { radii, spacing, themedSheet } from '../../theme';

interface Props {
  value: string;
  onChange: (search: string) => void;
}

export function SearchField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="search" size={22} color="muted" />
      <TextField
        bare
        label={t('notes.search')}
        placeholder={t('notes.search')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('notes.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    marginHorizontal: spacing.md,
    paddingStart: 18,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  input: { flex: 1, marginStart: 12 },
}));
