import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Hit } from '../model/search';
import { themedSheet } from '../theme';
import { AppText, type AppTextProps } from './AppText';

interface Props extends AppTextProps {
  text: string;
  hits: readonly Hit[];
  /** Marks a hit faintly, so that another stands out. */
  isFaint?: (hit: Hit) => boolean;
}

export function MarkedText({
  text,
  hits,
  isFaint,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppText plain={text} ownSide suppressHighlighting {...rest}>
      {hits.flatMap((hit, index) => {
        const mark = isFaint?.(hit) ? 'faintHit' : 'hit';
        return [
          text.slice(hits[index - 1]?.end, hit.start),
          <Text key={hit.start} testID={mark} style={styles[mark]}>
            {text.slice(hit.start, hit.end)}
          </Text>,
        ];
      })}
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
  faintHit: {
    textDecorationLine: 'underline',
    borderRadius: 3,
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}));
