import type { PlatformOSType } from 'react-native';
import type { ReactNativeBlobUtil } from 'react-native-blob-util';
import type * as FileAccess from 'react-native-file-access';
import type * as Base64 from 'react-native-quick-base64';
import { AUDIO_FOLDER, TEMP_FOLDER } from '../model/paths';
import type { PrivateFiles } from '../ports/files';

interface Libraries {
  readonly base64: Pick<typeof Base64, 'fromByteArray' | 'toByteArray'>;
  readonly blobUtil: ReactNativeBlobUtil;
  readonly fileAccess: Pick<typeof FileAccess, 'FileSystem'>;
  readonly os: PlatformOSType;
}

export function privateFolder(blobUtil: ReactNativeBlobUtil): string {
  return `${blobUtil.fs.dirs.DocumentDir}/notebook`;
}

/** Also lays out the private folder and keeps it out of iCloud, at every launch. */
export function phoneFiles({
  base64,
  blobUtil,
  fileAccess: { FileSystem },
  os,
}: Libraries): PrivateFiles {
  const { fs } = blobUtil;
  const root = privateFolder(blobUtil);

  async function prepare(): Promise<boolean> {
    try {
      for (const name of [AUDIO_FOLDER, TEMP_FOLDER]) {
        const folder = `${root}/${name}`;
        if (!(await fs.exists(folder))) await fs.mkdir(folder);
      }
      if (os === 'ios') await blobUtil.ios.excludeFromBackupKey(root);
      return true;
    } catch {
      return false;
    }
  }

  let prepared = prepare();

  /** A full disk can foil the preparation. Files can still be read, and each call tries it again. */
  async function locate(path: string): Promise<string> {
    prepared = prepared.then(done => done || prepare());
    await prepared;
    return `${root}/${path}`;
  }

  return {
    list: async folder => fs.ls(await locate(folder)),
    async size(path) {
      const file = await locate(path);
      return (await fs.exists(file)) ? (await fs.stat(file)).size : null;
    },
    // Blob-util's own ranged reads have no back-pressure, or ignore errors.
    read: async (path, offset, length) =>
      base64.toByteArray(
        await FileSystem.readFileChunk(
          await locate(path),
          offset,
          length,
          'base64',
        ),
      ),
    async append(path, bytes) {
      await fs.appendFile(
        await locate(path),
        base64.fromByteArray(bytes),
        'base64',
      );
    },
    async copy(from, to) {
      await fs.cp(await locate(from), await locate(to));
    },
    async move(from, to) {
      await fs.mv(await locate(from), await locate(to));
    },
    async remove(path) {
      const file = await locate(path);
      try {
        await fs.unlink(file);
      } catch (error) {
        // Android rejects a file that is already gone.
        if (await fs.exists(file)) throw error;
      }
    },
    // Blob-util's figure includes blocks that Android keeps from apps.
    freeBytes: async () => (await FileSystem.df()).internal_free,
  };
}
