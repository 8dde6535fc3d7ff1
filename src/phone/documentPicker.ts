import type * as Picker from '@react-native-documents/picker';

export type DocumentPicker<Call extends keyof typeof Picker = never> = Pick<
  typeof Picker,
  'errorCodes' | 'isErrorWithCode' | Call
>;

/** The library rejects when the user cancels. */
export function isCancel(picker: DocumentPicker, error: unknown): boolean {
  return (
    picker.isErrorWithCode(error) &&
    error.code === picker.errorCodes.OPERATION_CANCELED
  );
}
