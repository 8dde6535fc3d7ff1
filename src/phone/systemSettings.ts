import type Permissions from 'react-native-permissions';
import type { SystemSettings } from '../ports/systemSettings';

export function phoneSystemSettings(
  permissions: Pick<typeof Permissions, 'openSettings'>,
): SystemSettings {
  return { open: page => permissions.openSettings(page) };
}
