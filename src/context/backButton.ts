import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useNotebook } from './notebook';

/** While a mode is `active` on the focused screen, Android's Back ends it. The latest mode ends first. */
export function useBackToEnd(active: boolean, end: () => void): void {
  const { backButton } = useNotebook().services;
  const claimed = useIsFocused() && active;
  const onBack = useEffectEvent(end);
  useEffect(
    () => (claimed ? backButton.claim(() => onBack()) : undefined),
    [backButton, claimed],
  );
}
