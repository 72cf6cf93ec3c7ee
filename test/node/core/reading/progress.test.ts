import { setStatus } from '@tracker/core/library';
import {
  convertFormAmount,
  getReadingPosition,
  listBooksBeingRead,
  readingFormSchema,
  updateReading,
  type ReadingUpdate,
} from '@tracker/core/reading';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestLibrary, createTitle, TODAY } from '../library/test-library.ts';

const book = createTitle('book:OL1W', { page_count: 400 });
const bookWithoutPageCount = createTitle('book:OL2W');
let library: ReturnType<typeof createTestLibrary>;
beforeEach(() => {
  library = createTestLibrary();
});

function saveProgress(fields: Partial<ReadingUpdate>, title = book) {
  const update: ReadingUpdate = { unit: 'page', amount: 100, pageCount: null, ...fields };
  library.runAction(title, updateReading, update);
  return library.getEntry(title);
}

test('progress sets a paused book to Reading', () => {
  library.runAction(book, setStatus, 'paused');
  expect(saveProgress({}).status).toBe('in_progress');
});

test.each([
  [{ amount: 399 }, { page: 399, percent: 99 }],
  [
    { unit: 'percent', amount: 50 },
    { page: 200, percent: 50 },
  ],
  [{ pageCount: 200 }, { page: 100, percent: 50 }],
] as const)('the update %j gives the position %j', (update, expectedPosition) => {
  expect(getReadingPosition(saveProgress(update))).toEqual(expectedPosition);
});

test('a page has no percentage without a page count', () => {
  expect(getReadingPosition(saveProgress({}, bookWithoutPageCount))).toEqual({
    page: 100,
    percent: null,
  });
});

test("entering the catalogue's page count removes the correction", () => {
  saveProgress({ pageCount: 200 });
  expect(saveProgress({ pageCount: 400 }).record.page_count?.value).toBeNull();
});

test.each([
  { amount: 400 },
  { unit: 'percent', amount: 100 },
  { amount: 200, pageCount: 200 },
] as const)('the update %j finishes the book and logs it', (update) => {
  saveProgress({});
  expect(saveProgress(update)).toMatchObject({
    status: 'done',
    record: {
      reading_progress: { value: null },
      viewings: { [TODAY]: { value: { viewed_on: TODAY } } },
    },
  });
});

test('books being read are listed by their latest update', () => {
  const film = createTitle('film:1');
  library.runAction(film, setStatus, 'in_progress');
  saveProgress({});
  saveProgress({}, bookWithoutPageCount);
  saveProgress({ amount: 101 });
  const entries = [film, bookWithoutPageCount, book].map(library.getEntry);
  expect(listBooksBeingRead(entries).map(({ title }) => title)).toEqual([
    book,
    bookWithoutPageCount,
  ]);
});

describe('the form', () => {
  const values = { unit: 'page', amount: '100', pageCount: '400' } as const;

  test('accepts any page when the page count is blank', () => {
    expect(readingFormSchema.parse({ ...values, amount: ' 900 ', pageCount: ' ' })).toEqual({
      unit: 'page',
      amount: 900,
      pageCount: null,
    });
  });

  test.each([
    [{ amount: '' }, 'amount'],
    [{ amount: '1.5' }, 'amount'],
    [{ amount: '-1' }, 'amount'],
    [{ amount: '401' }, 'amount'],
    [{ unit: 'percent', amount: '101' }, 'amount'],
    [{ pageCount: '0' }, 'pageCount'],
    [{ pageCount: 'many' }, 'pageCount'],
  ])('rejects %j at %s', (changes, field) => {
    expect(readingFormSchema.safeParse({ ...values, ...changes }).error?.issues[0]?.path).toEqual([
      field,
    ]);
  });

  test('converts the amount when the unit changes', () => {
    expect(convertFormAmount(values, 'percent')).toBe('25');
  });

  test('empties an amount that it cannot convert', () => {
    expect(convertFormAmount({ ...values, pageCount: '' }, 'percent')).toBe('');
  });
});
