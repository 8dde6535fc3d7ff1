import { useRef, useState } from 'react';
import type { OverlayProps } from './Overlay';

interface OverlayControl {
  /** To spread on a Dialog, a Sheet or an Overlay. */
  props: Pick<OverlayProps, 'visible' | 'onClose' | 'onClosed'>;
  open: () => void;
  /** Closes the overlay, and runs `action` once it has left the screen. */
  closeThen: (action: () => void) => void;
}

export function useOverlay(): OverlayControl {
  const [visible, setVisible] = useState(false);
  const pendingRef = useRef<() => void>(null);
  return {
    props: {
      visible,
      onClose: () => setVisible(false),
      onClosed: () => {
        const action = pendingRef.current;
        pendingRef.current = null;
        action?.();
      },
    },
    open: () => setVisible(true),
    closeThen: action => {
      pendingRef.current = action;
      setVisible(false);
    },
  };
}
