import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useFeedback } from '../context/feedback';
import { newId } from '../model/id';
import type { StackRoutes } from './types';

type EditorParams = StackRoutes['Editor'];

/**
 * Opens a note from outside the flow of screens, as a notification or a link
 * does. Whatever else is above the tabs closes, which saves it. Null shows the list.
 */
export function useOpenEditor(): (editor: EditorParams | null) => void {
  const container = use(NavigationContainerRefContext);
  const { dropQuestions } = useFeedback();
  if (!container) throw new Error('NavigationContainer is missing');
  return params => {
    // Left open, "Delete?" would seem to be about the note that now shows.
    dropQuestions();
    if (!params) {
      container.navigate('Tabs', { screen: 'Notes' }, { pop: true });
      return;
    }
    const state = container.getRootState();
    if (!state) return;
    const editor = state.routes.find(
      route =>
        route.name === 'Editor' &&
        (route.params as EditorParams).noteId === params.noteId,
    ) ?? { key: newId(), name: 'Editor', params };
    container.resetRoot({
      ...state,
      index: 1,
      routes: [...state.routes.slice(0, 1), editor],
    });
  };
}
