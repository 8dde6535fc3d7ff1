import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextProps, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { MarkedText } from '../../../components/MarkedText';
import type { Draft } from '../../../editing/Draft';
import type { TextBody } from '../../../model/note';
import { passagesOf, type Passage } from '../../../model/passages';
import type { Hit } from '../../../model/search';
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
  const passages = passagesOf(text);
  const marked = matches.slice(
    Math.max(0, index - MARKS_EACH_SIDE),
    index + MARKS_EACH_SIDE,
  );
  return (
    <>
      {passages.map((passage, position) => (
        <SearchedPassage
          key={passage.start}
          passage={passage}
          whole={text}
          marked={marked}
          current={matches[index]}
          onScrollTo={onScrollTo}
          onPress={onPress}
          style={[
            style,
            position > 0 && styles.joinedAbove,
            position < passages.length - 1 && styles.joinedBelow,
          ]}
        />
      ))}
    </>
  );
}

interface PassageProps extends Pick<Props, 'onScrollTo' | 'onPress'> {
  passage: Passage;
  whole: string;
  marked: readonly Hit[];
  current: Hit | undefined;
  style: TextProps['style'];
}

/** A changed mark lays out all of its `Text` again, so a long note has many. */
function SearchedPassage({
  passage: { start, text },
  whole,
  marked,
  current,
  onScrollTo,
  onPress,
  style,
}: PassageProps): ReactElement {
  const topRef = useRef(0);
  const isHere = (hit: Hit) =>
    hit.start >= start && hit.start <= start + text.length;
  const hits = marked
    .filter(isHere)
    .map(hit => ({ start: hit.start - start, end: hit.end - start }));
  return (
    <View
      onLayout={event => {
        topRef.current = event.nativeEvent.layout.y;
      }}
    >
      {current && isHere(current) && (
        // A span reports no position, but the text up to it is as tall as the span is far down.
        <AppText
          ownSide
          key={current.end}
          aria-hidden
          variant="note"
          onLayout={({ nativeEvent: { layout } }) =>
            onScrollTo(
              Math.max(0, topRef.current + layout.height - MATCH_FROM_TOP),
            )
          }
          style={[style, styles.joinedBelow, styles.ruler]}
        >
          {text.slice(0, current.end - start)}
        </AppText>
      )}
      <MarkedText
        variant="note"
        text={text}
        plain={whole}
        hits={hits}
        isFaint={hit => start + hit.start !== current?.start}
        onPress={onPress}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  joinedAbove: { paddingTop: 0 },
  joinedBelow: { paddingBottom: 0 },
  ruler: {
    position: 'absolute',
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
});
