import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NoteType } from '../model/note';

export type TabRoutes = {
  Notes: { categoryId?: string | null } | undefined;
  Categories: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `create`, the note is made under `noteId` once it has content. */
  Editor: {
    noteId: string;
    create?: { type: NoteType; categoryId?: string | null };
  };
  Archive: { search?: string } | undefined;
  Trash: undefined;
  Import: undefined;
  Reminder: { noteId: string };
  Reminders: undefined;
  Permissions: undefined;
  Lock: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
