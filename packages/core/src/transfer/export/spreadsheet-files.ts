import { chunk, groupBy, sortBy } from 'es-toolkit';
import { getTitleType } from '../../catalogue/index.ts';
import { compareEpisodes, parseEpisodeKey, UNKNOWN_DATE } from '../../library/index.ts';
import { yieldToEventLoop } from '../files/event-loop.ts';
import type { ExportDocument, ExportedTitle } from './export-document.ts';
import { getMemberDate, listSortedViewings } from './exported-title.ts';
import { writeCsv, type CsvValue } from './write-csv.ts';

// Excel reads a CSV file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_CHUNK = 1_000;
const TITLE_COLUMNS = ['Type', 'Title', 'Year', 'Key'];

function getTitleCells({ title_key, title, year }: ExportedTitle): CsvValue[] {
  return [getTitleType(title_key), title, year, title_key];
}

function createLibraryRows(document: ExportDocument): CsvValue[][] {
  const columns: Record<string, (title: ExportedTitle) => CsvValue> = {
    Authors: ({ authors }) => authors.join(', '),
    Status: ({ status }) => status,
    Rating: ({ values }) => values.rating,
    Comment: ({ values }) => values.comment?.text,
    Spoiler: ({ values }) => values.comment?.is_spoiler,
    Private: ({ values }) => values.is_private ?? false,
    Added: ({ values }) => getMemberDate(document, values.added_at),
    Finished: ({ values }) => getMemberDate(document, values.status?.finished_at),
    Progress: ({ values }) => values.reading_progress?.amount,
    'Progress Unit': ({ values }) => values.reading_progress?.unit,
    'Page Count': ({ values }) => values.page_count,
    'Top 10': ({ title_key }) => document.member_values.top_ten.indexOf(title_key) + 1 || null,
  };
  const rows = document.titles
    .filter(({ values }) => values.is_in_library)
    .map((title) => [
      ...getTitleCells(title),
      ...Object.values(columns).map((getValue) => getValue(title)),
    ]);
  return [[...TITLE_COLUMNS, ...Object.keys(columns)], ...rows];
}

function createDiaryRows({ titles }: ExportDocument): CsvValue[][] {
  const rows = titles.flatMap((title) =>
    listSortedViewings(title).map(({ viewed_on, rating, note }) => [
      ...getTitleCells(title),
      viewed_on,
      rating,
      note,
    ]),
  );
  return [[...TITLE_COLUMNS, 'Date', 'Rating', 'Note'], ...rows];
}

function createEpisodeRows({ titles }: ExportDocument): CsvValue[][] {
  const rows = titles.flatMap((title) =>
    Object.entries(title.values.marks)
      .map(([episodeKey, date]) => ({ ...parseEpisodeKey(episodeKey), date }))
      .sort(compareEpisodes)
      .map(({ season, episode, date }) => [
        ...getTitleCells(title),
        season,
        episode,
        date === UNKNOWN_DATE ? null : date,
      ]),
  );
  return [[...TITLE_COLUMNS, 'Season', 'Episode', 'Date'], ...rows];
}

function createListRows({ titles, member_values }: ExportDocument): CsvValue[][] {
  const entries = titles.flatMap((title) =>
    Object.entries(title.values.list_positions).map(([listId, position]) => ({
      title,
      listId,
      position,
    })),
  );
  const entriesByListId = groupBy(sortBy(entries, ['position']), ({ listId }) => listId);
  const rows = Object.entries(member_values.lists).flatMap(
    ([listId, { name }]) =>
      entriesByListId[listId]?.map(({ title }, index) => [
        name,
        index + 1,
        ...getTitleCells(title),
      ]) ?? [[name]],
  );
  return [['List', 'Position', ...TITLE_COLUMNS], ...rows];
}

/** File contents by path. These are the largest CSV files, so they are written in chunks. */
export async function createSpreadsheetFiles(
  document: ExportDocument,
): Promise<Record<string, string>> {
  const rowFactoriesByPath = {
    'spreadsheets/library.csv': createLibraryRows,
    'spreadsheets/diary.csv': createDiaryRows,
    'spreadsheets/episodes.csv': createEpisodeRows,
    'spreadsheets/lists.csv': createListRows,
  };
  const textsByPath: Record<string, string> = {};
  for (const [path, createRows] of Object.entries(rowFactoriesByPath)) {
    let text = BYTE_ORDER_MARK;
    for (const rows of chunk(createRows(document), ROWS_PER_CHUNK)) {
      await yieldToEventLoop();
      text += writeCsv(rows);
    }
    textsByPath[path] = text;
  }
  return textsByPath;
}
