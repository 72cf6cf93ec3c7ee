import {
  createImportItem,
  planUpload,
  skipGroupSchema,
  UPLOAD_LIMITS,
} from '@tracker/core/transfer';
import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

/** Each note takes 60 kB in UTF-8. */
function createItemWithNotes(noteCount: number) {
  const viewing = { viewed_on: null, rating: null, note: '語'.repeat(20_000) };
  return createImportItem({
    type: 'film',
    title: 'Heat',
    viewings: range(noteCount).map(() => viewing),
  });
}

test('chunks are limited by their size in bytes', async () => {
  const { chunks } = await planUpload(range(10).map(() => createItemWithNotes(1)));
  expect(chunks.map((items) => items.length)).toEqual([8, 2]);
});

test('an item too large for a request is skipped', async () => {
  expect(await planUpload([createItemWithNotes(70)])).toMatchObject({
    chunks: [],
    skipGroups: [{ example: 'Heat', row_count: 1 }],
  });
});

test('skipped rows with many garbled reasons give valid groups that still add up', async () => {
  const skippedRows = range(1_000).map((line) => ({ file: 'a.csv', line, reason: `\0${line}` }));
  const { skipGroups } = await planUpload([], skippedRows);
  const validGroups = skipGroupSchema.array().max(UPLOAD_LIMITS.skipGroupCount).parse(skipGroups);
  expect(sumBy(validGroups, (group) => group.row_count)).toBe(1_000);
});
