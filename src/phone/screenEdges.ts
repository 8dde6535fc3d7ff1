import type { ScreenEdges } from '../ports/screenEdges';
import type { Spec } from './specs/NativeScreenEdgesAndroid';

/** iOS has no such module, because its swipe for Back belongs to the navigator. */
export function phoneScreenEdges(native: Spec | null | undefined): ScreenEdges {
  return {
    claim: () => native?.setClaimed(true),
    release: () => native?.setClaimed(false),
  };
}
