export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const IMPORT_LIMITS = {
  /** Also the most that an archive may unpack to. */
  fileBytes: 2 * GIGABYTE,
  textBytes: 64 * MEGABYTE,
  notes: 100_000,
} as const;
