import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
} from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/TextField';

type Props = ComponentProps<typeof TextField> & {
  /** Asks for the focus, with the caret at this offset. `onCaretPlaced` should withdraw it. */
  caret: number | null;
  onCaretPlaced: () => void;
};

/** A field that grows with its text. Its caret is the user's, except for the moment when one is asked for. */
export function BodyField({
  caret,
  onCaretPlaced,
  ...rest
}: Props): ReactElement {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const placed = useEffectEvent(onCaretPlaced);
  useLayoutEffect(() => {
    if (caret === null) return;
    inputRef.current?.focus();
    placed();
  }, [caret]);
  return (
    <TextField
      bare
      multiline
      variant="note"
      scrollEnabled={false}
      {...rest}
      ref={inputRef}
      selection={caret === null ? undefined : { start: caret, end: caret }}
    />
  );
}
