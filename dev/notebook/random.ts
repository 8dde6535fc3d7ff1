/** A repeatable stream of random values. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  }

  /** From 0 up to, but not including, 1. */
  next(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (Math.imul(this.state, 0x2c1b3c6d) >>> 0) / 2 ** 32;
  }

  /** Both ends are included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.next() * (high - low + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(choices: ArrayLike<T>): T {
    return choices[this.between(0, choices.length - 1)] as T;
  }

  /** Picks the nth choice about 1/n as often as the first. */
  zipf<T>(choices: ArrayLike<T>): T {
    return choices[Math.floor((choices.length + 1) ** this.next()) - 1] as T;
  }

  /** A whole number from 1 to `max`. */
  logNormal(median: number, sigma: number, max: number): number {
    const normal =
      Math.sqrt(-2 * Math.log(1 - this.next())) *
      Math.cos(2 * Math.PI * this.next());
    return Math.min(max, Math.ceil(median * Math.exp(sigma * normal)));
  }

  uuid(): string {
    const hex = (digits: number) =>
      this.between(16 ** digits, 2 * 16 ** digits - 1)
        .toString(16)
        .slice(1);
    return [hex(8), hex(4), `4${hex(3)}`, `a${hex(3)}`, hex(6) + hex(6)].join(
      '-',
    );
  }
}
