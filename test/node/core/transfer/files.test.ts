import {
  assertPickedSize,
  IMPORT_LIMITS,
  ImportError,
  importItemSchema,
} from '@tracker/core/transfer';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createCsv, createZip, HEADERS, readFiles } from './fixtures.ts';

const WATCHED = createCsv('letterboxdFilms', [{ Name: 'Heat', Year: 1995 }]);

function createZipWithDeclaredSize(byteCount: number) {
  const archive = Buffer.from(zipSync({ 'watched.csv': strToU8(WATCHED) }, { level: 0 }));
  const originalSizeOffset = 24;
  archive.writeUInt32LE(byteCount, archive.indexOf('PK\x01\x02') + originalSizeOffset);
  return archive;
}

test('reads a renamed ZIP with a wrapping directory and macOS metadata', async () => {
  const archive = createZip({
    'export/watched.csv': WATCHED,
    '__MACOSX/export/._watched.csv': '\0\x05',
    'export/profile.csv': 'Username\nme',
  });
  expect(await readFiles({ download: archive })).toMatchObject({
    source: 'letterboxd',
    row_count: 1,
    warnings: [],
  });
});

test('an unknown file beside an export is reported', async () => {
  const { warnings } = await readFiles({ 'watched.csv': WATCHED, 'budget.csv': 'Month,Sum\n1,2' });
  expect(warnings[0].message).toContain('budget.csv');
});

test.each([
  ['an empty file', { 'a.csv': '' }, 'a.csv is empty'],
  ['a header alone', { 'a.csv': HEADERS.goodreads }, 'This Goodreads export has no rows'],
  ['other columns', { 'a.csv': 'Month,Sum\n1,2' }, 'does not have the columns'],
  ['UTF-16', { 'watched.csv': Buffer.from(WATCHED, 'utf16le') }, 'is not UTF-8'],
  ['cut-off JSON', { 'a.json': '[{"movie":' }, 'is incomplete'],
  ['deeply nested JSON', { 'a.json': '['.repeat(50_000) + ']'.repeat(50_000) }, 'a.json'],
  [
    'an unclosed quotation mark',
    { 'watched.csv': `${WATCHED}\n,"Ronin,1998,\n,Alien,1979,` },
    'line 3: a quotation mark',
  ],
  [
    'only unusable rows',
    { 'a.csv': createCsv('goodreads', [{ Author: 'A' }]) },
    'line 2: The row has no title',
  ],
  [
    'two services',
    { 'watched.csv': WATCHED, 'b.csv': HEADERS.goodreads },
    'Letterboxd and Goodreads',
  ],
  [
    'a cut-off ZIP',
    { 'a.zip': createZip({ 'watched.csv': WATCHED }).slice(0, 60) },
    'a.zip is damaged',
  ],
  [
    'a ZIP in a ZIP',
    { 'a.zip': createZip({ 'b.zip': createZip({ 'watched.csv': WATCHED }) }) },
    'another ZIP',
  ],
  ['a ZIP without data', { 'a.zip': createZip({ 'a.jpg': 'x' }) }, 'holds no CSV or JSON'],
])('the error for %s names the cause', async (_name, files, message) => {
  await expect(readFiles(files)).rejects.toMatchObject({
    name: 'ImportError',
    message: expect.stringContaining(message),
  });
});

describe('limits', () => {
  test('picked size', () => {
    expect(() => assertPickedSize(IMPORT_LIMITS.pickedBytes + 1)).toThrow('100 MB');
  });

  test('unpacked size is refused from the declared sizes', async () => {
    const archive = createZipWithDeclaredSize(IMPORT_LIMITS.unpackedBytes + 1);
    await expect(readFiles({ 'a.zip': archive })).rejects.toThrow('200 MB once unpacked');
  });

  test('a member that is larger than it declares is refused', async () => {
    await expect(readFiles({ 'a.zip': createZipWithDeclaredSize(35) })).rejects.toThrow('damaged');
  });

  test('row count', async () => {
    const json = `[{"movie":{}}${',0'.repeat(IMPORT_LIMITS.rowCount)}]`;
    await expect(readFiles({ 'a.json': json })).rejects.toThrow('500,000 rows');
  });
});

describe('a file of several chunks', () => {
  const review = `A "long", wordy\nreview ${'é'.repeat(300)}`;
  const rows = range(1_200).map((index) => ({ Name: `Film ${index}`, Review: review }));
  const archive = createZip({
    'reviews.csv': createCsv('letterboxdReviews', [...rows, { Year: 1995 }]),
  });

  test('keeps its cells and line numbers across chunk boundaries', async () => {
    const { items, skipped_rows } = await readFiles({ 'a.zip': archive });
    expect(items.map((item) => ({ Name: item.title, Review: item.review?.text }))).toEqual(rows);
    expect(skipped_rows).toMatchObject([{ line: 2 + 2 * rows.length }]);
  });

  test('lets other tasks run while it is read', async () => {
    let taskCount = 0;
    const interval = setInterval(() => (taskCount += 1), 0);
    await readFiles({ 'a.zip': archive }).finally(() => clearInterval(interval));
    expect(taskCount).toBeGreaterThan(3);
  });
});

test.each([
  [
    'CSV',
    strToU8(
      createCsv(
        'letterboxdReviews',
        range(4).map((index) => ({
          Name: `Film ${index}`,
          Year: 1995,
          Rating: 4.5,
          Review: 'Good, "very"',
          'Watched Date': '2024-01-31',
        })),
      ),
    ),
  ],
  [
    'JSON',
    strToU8(
      JSON.stringify(
        range(3).map((trakt) => ({
          watched_at: '2024-01-31T10:00:00Z',
          movie: { title: 'Heat', ids: { trakt } },
        })),
      ),
    ),
  ],
  ['ZIP', createZip({ 'watched.csv': WATCHED })],
])(
  'a damaged %s file gives valid items that add up, or an ImportError',
  async (_name, original) => {
    const damage = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const bytes = original.slice();
        for (const [index, byte] of changes) bytes[index] = byte;
        const result = await readFiles({ file: bytes }).catch((error: Error) => error);
        if (result instanceof Error) return void expect(result).toBeInstanceOf(ImportError);
        expect(importItemSchema.array().safeParse(result.items).success).toBe(true);
        expect(sumBy(result.items, (item) => item.row_count) + result.skipped_rows.length).toBe(
          result.row_count,
        );
      }),
    );
  },
);
