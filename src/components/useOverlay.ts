import { useRef, useState } from 'react';
import type { OverlayProps } from './Overlay';

interface OverlayControl {
  /** To spread on a Dialog, a Sheet or an Overlay. */
  props: Pick<OverlayProps, 'visible' | 'hurried' | 'onClose' | 'onClosed'>;
  open: () => void;
  /** Closes the overlay, and runs `action` once it has left the screen. */
  closeThen: (action: () => void) => void;
}

export function useOverlay(): OverlayControl {
  const [stage, setStage] = useState<'open' | 'dismissed' | 'chosen'>(
    'dismissed',
  );
  const pendingRef = useRef<() => void>(null);
  return {
    props: {
      visible: stage === 'open',
      hurried: stage === 'chosen',
      onClose: () => setStage('dismissed'),
      onClosed: () => {
        const action = pendingRef.current;
        pendingRef.current = null;
        action?.();
      },
    },
    open: () => setStage('open'),
    closeThen: action => {
      pendingRef.current = action;
      setStage('chosen');
    },
  };
}
