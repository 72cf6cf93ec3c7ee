import { getTitleType } from '@tracker/core/catalogue';
import {
  combineMemberCells,
  combineTitleCells,
  getStatus,
  isInLibrary,
  MIN_MEMBER_STAMP,
  STATUSES,
  type CellCombiner,
  type MemberRecord,
  type TitleRecord,
} from '@tracker/core/library';
import {
  applyImportItem,
  applyMemberValues,
  createExportArchive,
  createExportedTitles,
  createExportEnvelope,
  exportDocumentSchema,
  type ExportRow,
} from '@tracker/core/transfer';
import { mapValues, range } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { getTitleValues } from '../../../support/title-values.ts';
import { readFiles } from './fixtures.ts';
import { CONTEXT, createViewing, FILM, importTitle, LIST_ID, SERIES } from './library-fixtures.ts';

const BOOK = {
  ...FILM,
  id: 'book:OL1W',
  type: 'book' as const,
  title: 'Dune',
  authors: ['Frank Herbert'],
  isbn: '9780441013593',
};
const PROFILE = {
  id: LIST_ID,
  handle: 'mila_r',
  display_name: 'Mila',
  avatar_url: null,
  favourite_genres: [],
  region: 'FR',
  time_zone: 'UTC',
  streaming_services: [],
};

function createRow(record: TitleRecord): ExportRow {
  const title = [FILM, SERIES, BOOK].find(({ id }) => id === record.title_key);
  return {
    title_key: record.title_key,
    title: title?.title ?? null,
    year: title?.year ?? null,
    authors: title?.authors ?? null,
    imdb_id: null,
    isbn: title === BOOK ? BOOK.isbn : null,
    status: isInLibrary(record) ? getStatus(record, title?.schedule ?? [], CONTEXT.today) : null,
    values: getTitleValues(record),
  };
}

function createDocument(records: TitleRecord[], memberRecord: MemberRecord = {}) {
  const envelope = createExportEnvelope({
    profile: PROFILE,
    memberRecord,
    libraryKeys: new Set(records.filter(isInLibrary).map((record) => record.title_key)),
    accountData: { friends: [] },
    now: Date.parse(CONTEXT.today),
  });
  return { ...envelope, titles: createExportedTitles(records.map(createRow)) };
}

async function exportFiles(records: TitleRecord[], memberRecord?: MemberRecord) {
  const { bytes } = await createExportArchive(createDocument(records, memberRecord));
  return mapValues(unzipSync(bytes), (fileBytes) => strFromU8(fileBytes));
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

function createReview(text: string) {
  return { text, is_spoiler: true, viewed_on: null };
}

test('the JSON follows its schema and leaves out removed titles', async () => {
  const files = await exportFiles([
    importTitle(FILM, {}).record,
    { title_key: BOOK.id, removed_at: MIN_MEMBER_STAMP },
  ]);
  expect(exportDocumentSchema.parse(JSON.parse(files['movie-book-tracker.json']))).toMatchObject({
    version: 1,
    profile: PROFILE,
    titles: [{ title: 'Heat' }],
    account_data: { friends: [] },
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=A1\nmore'])(
  'the text %j is not a formula in any CSV',
  async (text) => {
    const review = { ...createReview(text), is_spoiler: false };
    const files = await exportFiles(
      [FILM, BOOK].map((title) => importTitle(title, { review, private_notes: text }).record),
    );
    const cells = Object.keys(files)
      .filter((path) => path.endsWith('.csv'))
      .flatMap((path) => parseRows(files[path]).flatMap(Object.values));
    expect(cells).toContain(`'${text}`);
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  },
);

test('the spreadsheets hold episodes and lists', async () => {
  const { record } = importTitle(SERIES, {
    episodes: [{ season: 1, episode: 2, watched_on: null }],
    lists: [{ list_id: LIST_ID, position: 40 }],
  });
  const files = await exportFiles([record], {
    lists: { [LIST_ID]: { value: 'Best', stamp: 1 } },
  });
  expect(parseRows(files['spreadsheets/episodes.csv'])).toMatchObject([
    { Title: 'Dark', Season: '1', Episode: '2', Date: '' },
  ]);
  expect(parseRows(files['spreadsheets/lists.csv'])).toMatchObject([
    { List: 'Best', Position: '1', Title: 'Dark' },
  ]);
});

test('the Letterboxd file has a row per viewing, and no diary note', async () => {
  const { record } = importTitle(FILM, {
    rating: 7.5,
    review: createReview('A & B'),
    private_notes: 'Secret',
    viewings: ['2021-01-01', '2020-01-01'].map(createViewing),
  });
  expect((await exportFiles([record]))['letterboxd/watched.csv'].split('\r\n')).toEqual([
    'tmdbID,imdbID,Title,Year,Rating10,WatchedDate,Rewatch,Review',
    '949,,Heat,1995,,2020-01-01,false,',
    '949,,Heat,1995,8,2021-01-01,true,A &amp; B',
    '',
  ]);
});

test('Letterboxd files are split at 1 MB', async () => {
  const { record } = importTitle(FILM, { review: createReview('é'.repeat(2_000)) });
  const files = await exportFiles(
    range(1, 301).map((id) => ({ ...record, title_key: `film:${id}` })),
  );
  const parts = [files['letterboxd/watched.csv'], files['letterboxd/watched-2.csv']];
  expect(Buffer.byteLength(parts[0])).toBeLessThanOrEqual(1_000_000);
  expect(parts.flatMap(parseRows)).toHaveLength(300);
});

test('the Goodreads file has stars, a shelf and a spoiler tag, and no diary note', async () => {
  const { record } = importTitle(BOOK, {
    rating: 8,
    review: createReview('One\nTwo'),
    private_notes: 'Secret',
    viewings: [createViewing('2020-01-01')],
  });
  expect((await exportFiles([record]))['goodreads/books.csv'].split('\r\n')).toEqual([
    'Title,Author,ISBN,My Rating,Original Publication Year,Date Read,Date Added,Shelves,Bookshelves,My Review',
    'Dune,Frank Herbert,9780441013593,4,1995,2020-01-01,,read,,<spoiler>One<br/>Two</spoiler>',
    '',
  ]);
});

test('an export of a newer version is refused', async () => {
  const json = JSON.stringify({ ...createDocument([]), version: 2 });
  await expect(readFiles({ 'a.json': json })).rejects.toThrow('Update the app');
});

test('a damaged title in an export is skipped', async () => {
  const document = createDocument([FILM, BOOK].map((title) => importTitle(title, {}).record));
  document.titles[1].values.rating = 11;
  const { skipped_rows } = await readFiles({ 'a.json': JSON.stringify(document) });
  expect(skipped_rows).toMatchObject([
    { line: 2, reason: 'The value of values.rating is not valid' },
  ]);
});

function createLibraryArbitrary() {
  const cell = <Value>(value: fc.Arbitrary<Value>) =>
    fc.record({ value: fc.option(value), stamp: fc.constant(MIN_MEMBER_STAMP) });
  const text = fc.string({ unit: fc.constantFrom(...'a é"\n\r<b>&=🎬\ufffd'), minLength: 1 });
  const date = fc.constantFrom('2020-01-01', '2021-02-03');
  const time = fc.integer({ min: 0, max: 2_000_000_000_000 });
  const rating = fc.integer({ min: 10, max: 100 }).map((tenths) => tenths / 10);
  const listId = fc.oneof(fc.constant(LIST_ID), fc.uuid());
  const record = fc.record(
    {
      title_key: fc.constantFrom(FILM.id, SERIES.id, BOOK.id, 'film:2'),
      added_at: cell(time),
      status: cell(
        fc.record({ choice: fc.constantFrom(...STATUSES), finished_at: fc.option(time) }),
      ),
      rating: cell(rating),
      comment: cell(fc.record({ text, is_spoiler: fc.boolean() })),
      reading_progress: cell(
        fc.record({ unit: fc.constantFrom('page', 'percent'), amount: fc.nat(100) }),
      ),
      page_count: cell(fc.integer({ min: 1, max: 900 })),
      marks: fc.dictionary(
        fc.constantFrom('0:1', '1:0', '1:1', '1:2', '9:9'),
        cell(fc.oneof(date, fc.constant('unknown'))),
      ),
      viewings: fc.dictionary(
        fc.oneof(date, fc.uuid()),
        cell(
          fc.record({
            viewed_on: fc.option(date),
            rating: fc.option(rating),
            note: fc.option(text),
          }),
        ),
      ),
      is_private: cell(fc.boolean()),
      list_positions: fc.dictionary(listId, cell(fc.integer().map((position) => position / 8))),
    },
    { requiredKeys: ['title_key'] },
  );
  return fc.uniqueArray(record, { selector: ({ title_key }) => title_key }).chain((records) =>
    fc.record({
      records: fc.constant(records),
      memberRecord: fc.record({
        top_ten: cell(
          fc.shuffledSubarray(records.filter(isInLibrary).map(({ title_key }) => title_key)),
        ),
        lists: fc.dictionary(listId, cell(text)),
        list_sharing: fc.dictionary(listId, cell(fc.boolean())),
        hides_spoilers: cell(fc.boolean()),
        reading_goals: fc
          .integer({ min: 1, max: 99 })
          .map((value) => ({ 2025: { value, stamp: MIN_MEMBER_STAMP } })),
      }),
    }),
  );
}

/** Drops stamps and sources, and cells that read the same as no cell. */
const keepValue: CellCombiner = (cell) => {
  const isEmpty =
    !cell || cell.value === null || (Array.isArray(cell.value) && cell.value.length === 0);
  return isEmpty ? undefined : { value: cell.value, stamp: 1 };
};

function getVisibleLibrary(records: TitleRecord[], memberRecord: MemberRecord) {
  const { list_sharing, ...memberCells } = combineMemberCells(
    memberRecord,
    memberRecord,
    keepValue,
  );
  return {
    libraryKeys: records.filter(isInLibrary).map(({ title_key }) => title_key),
    records: records
      .map((record) => combineTitleCells(record, record, keepValue))
      .filter((record) => Object.keys(record).length > 1),
    memberCells,
    sharedListIds: Object.keys(memberCells.lists ?? {}).filter((id) => list_sharing?.[id]?.value),
  };
}

test('export, then import into an empty library, gives the same library', async () => {
  await fc.assert(
    fc.asyncProperty(createLibraryArbitrary(), async ({ records, memberRecord }) => {
      const { name, bytes } = await createExportArchive(createDocument(records, memberRecord));
      const { items, member_values } = await readFiles({ [name]: bytes });

      const importedMemberRecord = applyMemberValues(
        member_values,
        {},
        { ...CONTEXT, isListSharingRestored: true },
      );
      const importedRecords = items.flatMap((item) => {
        const titleKey = item.ids.title_key ?? '';
        const title = { type: getTitleType(titleKey), schedule: SERIES.schedule };
        const target = {
          title,
          record: { title_key: titleKey },
          memberRecord: importedMemberRecord,
        };
        return applyImportItem(item, target, CONTEXT).titlePatch ?? [];
      });
      expect(getVisibleLibrary(importedRecords, importedMemberRecord)).toEqual(
        getVisibleLibrary(records, memberRecord),
      );
    }),
  );
});

test('an entry that a later export holds as private becomes private', () => {
  const values = getTitleValues(importTitle(FILM, {}).record);
  const { record } = importTitle(FILM, { exported_values: { ...values, is_private: false } });
  const laterFields = { exported_values: { ...values, is_private: true } };
  expect(importTitle(FILM, laterFields, { record, source: 2 }).record.is_private?.value).toBe(true);
});
