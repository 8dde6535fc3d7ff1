import type { Share } from 'react-native';
import type { ShareSheet } from '../ports/shareSheet';

export function phoneShareSheet(
  library: Pick<typeof Share, 'share'>,
): ShareSheet {
  return {
    async offer({ subject, text }) {
      // Android takes the subject from the content's title, and iOS from the options.
      await library.share({ title: subject, message: text }, { subject });
    },
  };
}
