import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useNotebook } from '../../../context/notebook';
import type { ScreenProps } from '../../../navigation/types';

/** Lets a stroke start at the side of the screen, where both systems listen for Back. */
export function useScreenEdges(): void {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { screenEdges } = useNotebook().services;
  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ gestureEnabled: false });
      screenEdges.claim();
      return () => screenEdges.release();
    }, [navigation, screenEdges]),
  );
}
