export const MEGABYTE = 1024 * 1024;

/** The largest accepted size of each input, in bytes. */
export const SIZE_LIMITS = {
  bundle: 4 * MEGABYTE,
  workbook: 10 * MEGABYTE,
  unpackedWorkbook: 40 * MEGABYTE,
  image: 20 * MEGABYTE,
  file: 100 * MEGABYTE,
};

export type SizeLimitName = keyof typeof SIZE_LIMITS;
