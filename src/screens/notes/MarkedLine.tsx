import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { findHits } from '../../model/search';
import { themedSheet } from '../../theme';

interface Props extends Pick<AppTextProps, 'variant' | 'color'> {
  text: string;
  search: string;
}

export function MarkedLine({ text, search, ...look }: Props): ReactElement {
  const styles = useStyles();
  const hits = search ? findHits(text, search) : [];
  return (
    <AppText {...look} plain={text} numberOfLines={1}>
      {hits.flatMap(({ start, end }, index) => [
        text.slice(hits[index - 1]?.end, start),
        <Text key={start} testID="hit" style={styles.hit}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(hits.at(-1)?.end)}
    </AppText>
  );
}

const useStyles = themedSheet(colors => ({
  hit: {
    borderRadius: 3,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
