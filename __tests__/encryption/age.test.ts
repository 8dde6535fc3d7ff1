import { Decrypter, Encrypter } from 'age-encryption';
import * as vectors from 'cctv-age';
import { spawn, spawnSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inflateSync } from 'node:zlib';
import { browserCrypto } from '../../dev/standins/crypto';
import {
  decryptFrom,
  encryptTo,
  unwrapFileKey,
  WrongPassphrase,
} from '../../src/encryption/age';
import { AgeUnsupported } from '../../src/encryption/ageHeader';
import {
  deriveKey,
  openChunks,
  plainSizeOf,
  sealChunks,
} from '../../src/encryption/chunks';
import {
  ByteReader,
  DataDamaged,
  DataTruncated,
  pipe,
} from '../../src/model/bytes';
import { fakeCrypto } from '../../test/fakes/crypto';
import { makeFolder, removeFolder } from '../../test/folder';
import {
  collect,
  inPieces,
  memorySink,
  withFlippedBit,
} from '../../test/streams';

const PASSPHRASE = 'correct hörse 電池';
const CHUNK = 65_536;
const SIZES = [0, 1, CHUNK - 1, CHUNK, CHUNK + 1, 2 * CHUNK, 3 * CHUNK + 7];

const native = fakeCrypto();
const noble = { ...browserCrypto, workFactor: 4 };
const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

async function encrypt(plain, crypto = native, passphrase = PASSPHRASE) {
  const file = memorySink();
  await pipe(inPieces(plain), await encryptTo(crypto, passphrase, file));
  return file.bytes();
}

async function decrypt(file, crypto = native, passphrase = PASSPHRASE) {
  const key = await unwrapFileKey(crypto, passphrase, inPieces(file));
  return collect(await decryptFrom(crypto, key, inPieces(file)));
}

test.each(SIZES)(
  '%i bytes pass between both ports and the age package',
  async size => {
    const plain = randomBytes(size);
    const encrypter = new Encrypter();
    encrypter.setScryptWorkFactor(4);
    encrypter.setPassphrase(PASSPHRASE);
    const decrypter = new Decrypter();
    decrypter.addPassphrase(PASSPHRASE);

    for (const file of [
      await encrypt(plain),
      await encrypt(plain, noble),
      await encrypter.encrypt(new Uint8Array(plain)),
    ]) {
      const opened = [
        await decrypt(file),
        await decrypt(file, noble),
        await decrypter.decrypt(new Uint8Array(file)),
      ];
      expect(opened.map(sha256)).toEqual(Array(3).fill(sha256(plain)));
    }
  },
);

test.each(SIZES)(
  'the size of %i sealed bytes gives back their own',
  async size => {
    const sealed = memorySink();
    await pipe(
      inPieces(randomBytes(size)),
      sealChunks(native, native.random(32), sealed),
    );
    expect(plainSizeOf(sealed.bytes().length)).toBe(size);
  },
);

test('both ports bind associated data, also to an empty message', () => {
  const [key, nonce, mine, other] = [32, 12, 5, 5].map(native.random);
  for (const plain of [native.random(9), new Uint8Array(0)]) {
    const sealed = native.seal(key, nonce, plain, mine);
    for (const port of [native, noble]) {
      expect([...port.open(key, nonce, sealed, mine)]).toEqual([...plain]);
      expect(port.open(key, nonce, sealed, other)).toBeNull();
      expect(port.open(key, nonce, sealed)).toBeNull();
      expect(port.open(key, nonce, sealed.subarray(0, -1), mine)).toBeNull();
    }
  }
});

describe('the published vectors', () => {
  const all = Object.entries(vectors).map(([name, bytes]) => {
    const whole = Buffer.from(bytes);
    const end = whole.indexOf('\n\n');
    const lines = whole.toString('utf8', 0, end).split('\n');
    const facts = Object.fromEntries(lines.map(line => line.split(': ')));
    const file = whole.subarray(end + 2);
    return {
      ...facts,
      name,
      file: () => (facts.compressed ? inflateSync(file) : file),
    };
  });
  const withPassphrase = all.filter(one => one.passphrase && !one.armored);
  const streams = all.filter(
    one => one.name.startsWith('stream_') && one.payload,
  );

  test('are all there', () => expect(withPassphrase).toHaveLength(25));

  test.each(withPassphrase)('$name gives $expect', async vector => {
    const outcome = await decrypt(
      vector.file(),
      native,
      vector.passphrase,
    ).then(sha256, error => error.constructor);
    const allowed = {
      success: [vector.payload],
      'no match': [WrongPassphrase, AgeUnsupported],
      'header failure': [DataDamaged, AgeUnsupported],
    };
    expect(allowed[vector.expect]).toContain(outcome);
  });

  test.each(streams)('the payload of $name gives $expect', async vector => {
    const file = vector.file();
    const start = file.indexOf('\n', file.indexOf('\n--- ') + 1) + 1;
    const reader = new ByteReader(inPieces(file.subarray(start)));
    const fileKey = Buffer.from(vector['file key'], 'hex');
    const key = deriveKey(native, fileKey, await reader.exactly(16), 'payload');
    const outcome = await collect(openChunks(native, key, reader)).then(
      sha256,
      error => error,
    );
    expect(outcome).toEqual(
      vector.expect === 'success' ? vector.payload : expect.any(DataDamaged),
    );
  });
});

describe('refusals', () => {
  test('a wrong passphrase', async () => {
    const file = await encrypt(randomBytes(9));
    await expect(decrypt(file, native, 'incorrect')).rejects.toThrow(
      WrongPassphrase,
    );
  });

  test('a file that is cut anywhere, between two chunks too', async () => {
    const file = await encrypt(randomBytes(2 * CHUNK + 100));
    const payload = file.length - (2 * CHUNK + 100 + 3 * 16);
    for (const end of [
      30,
      payload - 1,
      payload,
      payload + CHUNK + 16,
      CHUNK * 1.5,
      file.length - 1,
    ]) {
      await expect(decrypt(file.subarray(0, end))).rejects.toThrow(
        DataTruncated,
      );
    }
  });

  test('a flipped bit in any byte', async () => {
    const file = await encrypt(randomBytes(20));
    for (let at = 0; at < file.length; at++) {
      const refusal = await decrypt(withFlippedBit(file, at)).catch(
        error => error.constructor,
      );
      expect([
        DataDamaged,
        DataTruncated,
        WrongPassphrase,
        AgeUnsupported,
      ]).toContain(refusal);
    }
  });
});

test('a passphrase opens its file however the keyboard composes an accent', async () => {
  const forms = ['NFC', 'NFD'].map(form => 'crème brûlée'.normalize(form));
  for (const chosen of forms) {
    const file = await encrypt(Buffer.from('milk'), native, chosen);
    for (const typed of forms)
      expect(String(await decrypt(file, native, typed))).toBe('milk');
  }
});

const hasAge =
  process.platform === 'linux' && !spawnSync('age', ['--version']).error;

(hasAge || process.env.CI ? describe : describe.skip)('the age command', () => {
  let folder;
  beforeEach(() => void (folder = makeFolder()));
  afterEach(() => removeFolder(folder));

  /** It takes a passphrase only from a terminal, which `script` lends it. */
  async function age(mode: string, input: Buffer) {
    writeFileSync(join(folder, 'in'), input);
    const command = `age ${mode} -o out in`;
    const child = spawn('script', ['-qec', command, '/dev/null'], {
      cwd: folder,
      timeout: 60_000,
    });
    child.stdout.on('data', text => {
      if (/(Enter|Confirm) passphrase/.test(text))
        child.stdin.write(`${PASSPHRASE}\n`);
    });
    expect(await once(child, 'close')).toEqual([0, null]);
    return readFileSync(join(folder, 'out'));
  }

  const plain = randomBytes(3 * CHUNK + 7);

  test('opens what the app wrote', async () => {
    expect(sha256(await age('-d', await encrypt(plain)))).toBe(sha256(plain));
  });

  test('writes what the app opens', async () => {
    expect(sha256(await decrypt(await age('-p', plain)))).toBe(sha256(plain));
  });
});
