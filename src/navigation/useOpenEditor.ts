import { CommonActions, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from './types';

/**
 * Opens a note from outside the flow of screens, as a notification or a link
 * does. Whatever else is above the tabs closes, which saves it. Null shows the list.
 */
export function useOpenEditor(): (
  editor: StackRoutes['Editor'] | null,
) => void {
  const navigation = useNavigation();
  return params => {
    if (!params) {
      navigation.navigate('Tabs', { screen: 'Notes' }, { pop: true });
      return;
    }
    navigation.dispatch(state => {
      const alreadyOpen = state.routes.find(
        route =>
          route.name === 'Editor' &&
          (route.params as StackRoutes['Editor']).noteId === params.noteId,
      );
      return CommonActions.reset({
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          alreadyOpen ?? { name: 'Editor', params },
        ],
      } as Parameters<typeof CommonActions.reset>[0]);
    });
  };
}
