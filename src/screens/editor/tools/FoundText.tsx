import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/AppText';
import type { Hit } from '../../../model/search';
import { themedSheet } from '../../../theme';

interface Props extends AppTextProps {
  text: string;
  hits: readonly Hit[];
  current: Hit | undefined;
}

export function FoundText({
  text,
  hits,
  current,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="note" plain={text} suppressHighlighting {...rest}>
      {hits.map((hit, index) => (
        <Fragment key={hit.start}>
          {text.slice(hits[index - 1]?.end ?? 0, hit.start)}
          <Text
            testID={hit === current ? 'current-match' : 'match'}
            style={hit === current ? styles.current : styles.hit}
          >
            {text.slice(hit.start, hit.end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(hits.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const useStyles = themedSheet(colors => ({
  hit: {
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  current: { color: colors.onPrimary, backgroundColor: colors.primary },
}));
