/** Gives the next piece, of any length, or null at the end. A piece is never changed afterwards. */
export type ByteSource = () => Promise<Uint8Array | null>;

export interface ByteSink {
  /** The bytes may be held, so they must not be changed afterwards. */
  write(bytes: Uint8Array): Promise<void>;
  end(): Promise<void>;
}

export class DataDamaged extends Error {}

export class DataTruncated extends DataDamaged {}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  if (pieces.length === 1 && pieces[0]) return pieces[0];
  const joined = new Uint8Array(
    pieces.reduce((sum, piece) => sum + piece.length, 0),
  );
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

/** Copies all of a source, and ends the sink. */
export async function pipe(source: ByteSource, sink: ByteSink): Promise<void> {
  for (let piece = await source(); piece; piece = await source()) {
    await sink.write(piece);
  }
  await sink.end();
}

/** Cuts a source into the lengths that a format asks for. */
export class ByteReader {
  private held: Uint8Array = new Uint8Array(0);
  private drained = false;

  constructor(private readonly source: ByteSource) {}

  async atEnd(): Promise<boolean> {
    while (this.held.length === 0 && !this.drained) {
      const piece = await this.source();
      if (piece) this.held = piece;
      else this.drained = true;
    }
    return this.held.length === 0;
  }

  /** Whatever is at hand, without copying: at least one byte, or else it throws `DataTruncated`. */
  async some(most: number): Promise<Uint8Array> {
    if (await this.atEnd()) throw new DataTruncated('The data ends early');
    return this.take(most);
  }

  /** Shorter than `length` only at the end. */
  async upTo(length: number): Promise<Uint8Array> {
    if (length <= this.held.length) return this.take(length);
    const pieces = [];
    for (let missing = length; missing > 0 && !(await this.atEnd());) {
      const piece = this.take(missing);
      pieces.push(piece);
      missing -= piece.length;
    }
    return joinBytes(pieces);
  }

  /** Throws `DataTruncated`. */
  async exactly(length: number): Promise<Uint8Array> {
    const bytes = await this.upTo(length);
    if (bytes.length < length) throw new DataTruncated('The data ends early');
    return bytes;
  }

  private take(most: number): Uint8Array {
    const piece = this.held.subarray(0, most);
    this.held = this.held.subarray(piece.length);
    return piece;
  }
}

export function sourceOf(bytes: Uint8Array): ByteSource {
  const pieces = [bytes];
  return () => Promise.resolve(pieces.pop() ?? null);
}
