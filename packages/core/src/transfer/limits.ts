export const MEGABYTE = 1_000_000;

export const IMPORT_LIMITS = {
  /** All picked files together. */
  pickedBytes: 100 * MEGABYTE,
  /** All files that are read, after unpacking. */
  unpackedBytes: 200 * MEGABYTE,
  fileCount: 5_000,
  rowCount: 500_000,
  itemCount: 50_000,
  listCount: 1_000,
  episodesPerTitle: 20_000,
  viewingsPerTitle: 2_000,
} as const;
