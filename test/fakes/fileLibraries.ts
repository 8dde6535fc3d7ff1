import { posix } from 'node:path';

const DOCUMENTS = '/app/Documents';
const CHOSEN = '/My notes';
const INBOX = '/app/tmp/Inbox';
const TREE = 'content://documents/tree/';
const DOCUMENT = 'content://documents/document/';
const FOLDER = Symbol('folder');

export const ROOT = `${DOCUMENTS}/notebook`;

/** Blob-util, file-access and the documents picker on one disk, with the quirks of their native code. */
export function fakeFileLibraries(os) {
  const android = os === 'android';
  const disk = new Map([
    [DOCUMENTS, FOLDER],
    [CHOSEN, FOLDER],
    [INBOX, FOLDER],
  ]);
  const excluded = [];
  const grants = new Set();
  const chosenUri = android
    ? TREE + encodeURIComponent(`primary:${CHOSEN.slice(1)}`)
    : `file://${encodeURI(CHOSEN)}/`;

  function get(path) {
    if (!disk.has(path)) throw new Error(`ENOENT ${path}`);
    return disk.get(path);
  }

  function put(path, bytes) {
    get(posix.dirname(path));
    disk.set(path, bytes);
  }

  function namesIn(path) {
    const folder = posix.resolve(path);
    get(folder);
    return [...disk.keys()]
      .filter(each => posix.dirname(each) === folder)
      .map(each => posix.basename(each));
  }

  function pathOf(uri, creating = false) {
    if (uri.startsWith('/')) return uri;
    if (uri.startsWith(DOCUMENT))
      return decodeURIComponent(uri.slice(DOCUMENT.length));
    if (uri.startsWith(`file://${INBOX}/`))
      return decodeURIComponent(uri.slice('file://'.length));
    if (!grants.has(chosenUri)) throw new Error('Permission denied');
    if (uri === chosenUri) return CHOSEN;
    // iOS stores names decomposed.
    if (!android)
      return decodeURIComponent(
        uri.slice('file://'.length).split(/[#?]/)[0],
      ).normalize('NFD');
    if (!creating) throw new Error('The grant does not cover this tree');
    // Android decodes the last segment, and then the name in it again.
    return `${CHOSEN}/${decodeURIComponent(posix.basename(decodeURIComponent(uri)))}`;
  }

  const fs = {
    dirs: { DocumentDir: DOCUMENTS },
    exists: async path => disk.has(path),
    ls: async path => namesIn(path),
    stat: async path => ({ size: get(path).length }),
    async mkdir(path) {
      if (disk.has(path)) throw new Error('EEXIST');
      disk.set(posix.dirname(path), FOLDER).set(path, FOLDER);
    },
    appendFile: async (path, data, encoding) =>
      put(
        path,
        Buffer.concat([
          disk.get(path) ?? Buffer.of(),
          Buffer.from(data, encoding),
        ]),
      ),
    cp: async (from, to) => put(to, get(from)),
    async mv(from, to) {
      put(to, get(from));
      disk.delete(from);
    },
    async unlink(path) {
      if (!disk.delete(path) && android)
        throw new Error(`Failed to delete '${path}'`);
    },
  };

  const FileSystem = {
    df: async () => ({ internal_free: 5000 }),
    ls: async uri => namesIn(pathOf(uri)),
    statDir: async uri =>
      namesIn(pathOf(uri)).map(filename => {
        const path = `${CHOSEN}/${filename}`;
        return {
          filename,
          path: android ? DOCUMENT + encodeURIComponent(path) : path,
        };
      }),
    readFileChunk: async (path, offset, length, encoding) =>
      get(path).toString(encoding, offset, offset + length),
    writeFile: async (uri, data, encoding) =>
      put(pathOf(uri, true), Buffer.from(data, encoding)),
    cp: async (from, uri) => put(pathOf(uri, true), get(pathOf(from))),
    exists: async uri => disk.has(pathOf(uri)),
    async mv(uri, to) {
      // Android takes the target for a new name of the user's own file.
      if (uri.startsWith(DOCUMENT)) throw new Error('Failed to rename');
      await fs.mv(pathOf(uri), to);
    },
    async unlink(uri) {
      if (!disk.delete(pathOf(uri)))
        throw new Error(`Failed to unlink '${uri}'`);
    },
  };

  return {
    base64: {
      fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
      toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
    },
    os,
    excluded,
    grants,
    inbox: () => namesIn(INBOX),
    addToChosen: (name, text) => put(`${CHOSEN}/${name}`, Buffer.from(text)),
    chosenFiles: () =>
      Object.fromEntries(
        namesIn(CHOSEN).map(name => [
          name.normalize(),
          get(`${CHOSEN}/${name}`).toString(),
        ]),
      ),
    blobUtil: {
      fs,
      ios: {
        async excludeFromBackupKey(path) {
          get(path);
          excluded.push(path);
        },
      },
    },
    fileAccess: {
      FileSystem,
      AndroidScoped: {
        appendPath: (base, name) => base + encodeURIComponent(`/${name}`),
      },
    },
    picker: {
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: error => 'code' in error,
      /** Picks every file of the chosen folder. */
      pick: async () =>
        namesIn(CHOSEN).map(name => {
          const path = `${CHOSEN}/${name}`;
          if (android)
            return { name, uri: DOCUMENT + encodeURIComponent(path) };
          put(`${INBOX}/${name}`, get(path));
          return { name, uri: `file://${INBOX}/${encodeURIComponent(name)}` };
        }),
      async pickDirectory() {
        grants.add(chosenUri);
        return { uri: chosenUri, ...(android ? {} : { error: null }) };
      },
      releaseSecureAccess: async uris =>
        uris.forEach(uri => grants.delete(uri)),
    },
  };
}
