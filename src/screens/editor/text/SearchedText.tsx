import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { MarkedText } from '../../../components/MarkedText';
import type { Draft } from '../../../editing/Draft';
import type { TextBody } from '../../../model/note';
import type { Find } from '../tools/useFind';

/** One letter can match ten thousand times, and each mark is a span to lay out. */
const MARKS_EACH_SIDE = 150;
/** High enough on the page to clear the keyboard of a small phone. */
const MATCH_FROM_TOP = 120;

interface Props {
  draft: Draft<TextBody>;
  find: Find;
  onScrollTo: (y: number) => void;
  onPress: () => void;
  style: TextStyle;
}

/** Stands in for the field during a search, because a field cannot mark parts of its value. */
export function SearchedText({
  draft,
  find: { matches, index },
  onScrollTo,
  onPress,
  style,
}: Props): ReactElement {
  const text = useStore(draft.state, state => state.body.text);
  const [top, setTop] = useState(0);
  const current = matches[index];
  return (
    <View onLayout={event => setTop(event.nativeEvent.layout.y)}>
      {current && (
        // A span reports no position, but the text up to it is as tall as the span is far down.
        <AppText
          key={current.end}
          aria-hidden
          variant="note"
          onLayout={({ nativeEvent: { layout } }) =>
            onScrollTo(Math.max(0, top + layout.height - MATCH_FROM_TOP))
          }
          style={[style, styles.ruler]}
        >
          {text.slice(0, current.end)}
        </AppText>
      )}
      <MarkedText
        variant="note"
        text={text}
        hits={matches.slice(
          Math.max(0, index - MARKS_EACH_SIDE),
          index + MARKS_EACH_SIDE,
        )}
        isFaint={hit => hit !== current}
        onPress={onPress}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    width: '100%',
    paddingBottom: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
