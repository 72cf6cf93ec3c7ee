import { addDays } from '@tracker/core/common';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createCsv, HEADERS, readFiles, readRows } from './fixtures.ts';

async function readWatchedDates(...dates: string[]) {
  const rows = dates.map((date, index) => ({ Name: `Film ${index}`, 'Watched Date': date }));
  const { items } = await readRows('letterboxdDiary', rows);
  return items.map(({ viewings }) => viewings[0]?.viewed_on);
}

test.each([
  '2026/4/18',
  '2026-04-18T23:30:00-05:00',
  '20260418',
  '46130',
  '46130,75',
  '4/18/2026',
  '4/18/26 11:30 PM',
  '18.04.2026',
  '18-Apr-26',
  'April 18th, 2026',
  'Sat Apr 18 10:33:43 2026',
])('reads the date %s', async (text) => {
  expect(await readWatchedDates(text)).toEqual(['2026-04-18']);
});

test.each([
  ['18/04/2026', '2026-02-01'],
  ['04/18/2026', '2026-01-02'],
])('%s in the column makes 01/02/2026 mean %s', async (otherDate, expectedDate) => {
  const [date] = await readWatchedDates('01/02/2026', otherDate);
  expect(date).toBe(expectedDate);
});

test.each([
  ['neither order', ['03/03/2026']],
  ['both orders', ['18/04/2026', '04/18/2026']],
])('an ambiguous date in a column that shows %s is refused', async (_name, otherDates) => {
  await expect(readWatchedDates('01/02/2026', ...otherDates)).rejects.toThrow(
    /line 2: Watched Date "01\/02\/2026" could be .* year-month-day/,
  );
});

test.each([
  [{ 'Watched Date': '2026-02-30' }, 'Watched Date "2026-02-30" is not a date such as 2024-12-31'],
  [{ Rating: 7 }, 'Rating "7" is not a rating from 0 to 5'],
  [{ Rewatch: 'evet', 'Watched Date': '2024-01-31' }, 'Rewatch "evet" is not true or false'],
  [{ Year: 'soon' }, 'Year "soon" is not a whole number'],
  [{ Year: 19955 }, 'The value for year is too long or out of range'],
])('a row with %j is skipped', async (cells, reason) => {
  const content = await readRows('letterboxdDiary', [
    { Name: 'Heat' },
    { Name: 'Ronin', ...cells },
  ]);
  expect(content).toMatchObject({
    items: [{ title: 'Heat' }],
    skipped_rows: [{ line: 3, reason }],
  });
});

test.each(['Am\ufffdlie', 'AmÃ©lie', 'Ã‰lite', 'Ð‘Ñ€Ð°Ñ‚', 'Heat ðŸŽ¬'])(
  'the garbled title %s is skipped when it has no id',
  async (title) => {
    const { skipped_rows } = await readRows('letterboxdDiary', [{ Name: 'Heat' }, { Name: title }]);
    expect(skipped_rows).toMatchObject([{ line: 3, reason: expect.stringContaining('UTF-8') }]);
  },
);

test.each(['“IRMÃ”', 'SÃO PAULO', 'Îles', 'Брат', 'Það'])(
  'the title %s is not garbled',
  async (title) => {
    const { items } = await readRows('letterboxdDiary', [{ Name: title }]);
    expect(items).toMatchObject([{ title }]);
  },
);

test('a garbled review is left out, with a warning', async () => {
  const csv = createCsv('letterboxdReviews', [{ Name: 'Heat', Review: 'Très bien' }]);
  const { items, warnings } = await readFiles({ 'a.csv': Buffer.from(csv, 'latin1') });
  expect(items).toMatchObject([{ review: null }]);
  expect(warnings[0].message).toContain('Reviews and notes with unreadable characters');
});

test('a file saved again by a spreadsheet gives the same items', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'aB é,;"\t\n|🎬'), maxLength: 12 });
  const row = fc.record({
    Name: text.map((name) => `Film ${name}`),
    Year: fc.integer({ min: 1900, max: 2030 }).map(String),
    Rating: fc.integer({ min: 1, max: 10 }).map((rating) => String(rating / 2)),
    Review: text,
    'Watched Date': fc.nat(9_000).map((dayCount) => addDays('2000-01-01', dayCount)),
  });
  const columns = HEADERS.letterboxdReviews.split(',');
  const format = fc.record({
    byteOrderMark: fc.constantFrom('', '\ufeff'),
    leadingRows: fc.constantFrom([], [['My films'], ['', '']]),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    decimalMark: fc.constantFrom('.', ','),
    datePattern: fc.constantFrom('$1/$2/$3', '$3.$2.$1', '$2/$3/$1'),
    columnOrder: fc.shuffledSubarray(columns, { minLength: columns.length }),
  });
  const unambiguousRow = {
    Name: 'Heat',
    Year: '1995',
    Rating: '4',
    Review: '',
    'Watched Date': '2024-01-31',
  };

  await fc.assert(
    fc.asyncProperty(fc.array(row), format, async (randomRows, { columnOrder, ...options }) => {
      const rows = [...randomRows, unambiguousRow];
      const savedRows = rows.map((original) => {
        const saved: Record<string, string> = {
          ...original,
          Rating: original.Rating.replace('.', options.decimalMark),
          'Watched Date': original['Watched Date'].replace(/(.+)-(.+)-(.+)/, options.datePattern),
        };
        return columnOrder.map((column) => saved[column]);
      });
      const header = columnOrder.map((column) => column.toUpperCase());
      const csv = Papa.unparse([...options.leadingRows, header, ['', ''], ...savedRows], options);

      const actual = await readFiles({ 'saved.csv': options.byteOrderMark + csv });
      expect(actual.items).toEqual((await readRows('letterboxdReviews', rows)).items);
    }),
    { numRuns: 60 },
  );
});
