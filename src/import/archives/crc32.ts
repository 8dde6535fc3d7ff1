const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) {
    value = value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1;
  }
  return value;
});

/** Fflate neither checks nor exports the checksum of a zip entry. */
export function crc32(bytes: Uint8Array, soFar: number): number {
  let crc = ~soFar;
  for (let at = 0, end = bytes.length; at < end; at++) {
    crc = TABLE[(crc ^ bytes[at]!) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
