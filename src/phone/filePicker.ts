import type * as Picker from '@react-native-documents/picker';
import type { PlatformOSType } from 'react-native';
import type * as FileAccess from 'react-native-file-access';
import type { FilePicker, PickedFile } from '../ports/filePicker';
import { isCancel, type DocumentPicker } from './documentPicker';

interface Libraries {
  readonly picker: DocumentPicker<'pick'>;
  readonly fileAccess: Pick<typeof FileAccess, 'FileSystem'>;
  readonly os: PlatformOSType;
  /** The absolute path of the private folder. */
  readonly root: string;
}

export function phoneFilePicker({
  picker,
  fileAccess: { FileSystem },
  os,
  root,
}: Libraries): FilePicker {
  // In import mode iOS hands over a copy that is the app's to move. Android lends the original.
  const ownsCopy = os === 'ios';

  function open({ uri, name }: Picker.DocumentPickerResponse): PickedFile {
    return {
      name: name ?? '',
      copyTo: path =>
        FileSystem[ownsCopy ? 'mv' : 'cp'](uri, `${root}/${path}`),
      async release() {
        if (ownsCopy && (await FileSystem.exists(uri))) {
          await FileSystem.unlink(uri);
        }
      },
    };
  }

  return {
    async pick() {
      try {
        const picked = await picker.pick({
          mode: 'import',
          allowMultiSelection: true,
        });
        return picked.map(open);
      } catch (error) {
        if (isCancel(picker, error)) return [];
        throw error;
      }
    },
  };
}
