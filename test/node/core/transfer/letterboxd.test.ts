import { expect, test } from 'vitest';
import { createCsv, readFiles, readItem } from './fixtures.ts';

const HEAT = {
  Date: '2023-09-10',
  Name: 'Heat',
  Year: 1995,
  'Letterboxd URI': 'https://boxd.it/a',
};
const HEAT_LOG = { ...HEAT, 'Letterboxd URI': 'https://boxd.it/log' };
const FILMS = createCsv('letterboxdFilms', [HEAT]);

function createListFile(...filmLines: string[]) {
  return [
    'Letterboxd list export v7',
    'Date,Name,Tags,URL,Description',
    '2024-01-01,Heists,,https://boxd.it/list,"One\n\nPosition,Name"',
    '',
    'Position,Name,Year,URL,Description',
    ...filmLines,
  ].join('\n');
}

test('joins the files of one film, with the current rating from ratings.csv', async () => {
  const { source, items } = await readFiles({
    'diary.csv': createCsv('letterboxdDiary', [
      { ...HEAT_LOG, Rating: 3, 'Watched Date': '2023-09-09' },
    ]),
    'ratings.csv': createCsv('letterboxdRatings', [{ ...HEAT, Rating: 4.5 }]),
    'watchlist.csv': FILMS,
    'watched.csv': FILMS,
  });
  expect(source).toBe('letterboxd');
  expect(items).toMatchObject([
    {
      title: 'Heat',
      year: 1995,
      is_type_uncertain: true,
      status: 'done',
      rating: 9,
      viewings: [{ viewed_on: '2023-09-09', rating: 6 }],
      row_count: 4,
    },
  ]);
});

test('the day of logging is not a viewing date', async () => {
  const { items } = await readFiles({ 'watched.csv': FILMS });
  expect(items).toMatchObject([{ added_on: '2023-09-10', viewings: [] }]);
});

test('two films with one name and year stay apart', async () => {
  const { items } = await readFiles({
    'watchlist.csv': createCsv('letterboxdFilms', [
      HEAT,
      { ...HEAT, 'Letterboxd URI': 'https://boxd.it/b' },
    ]),
  });
  expect(items).toHaveLength(2);
});

test('a renamed file that could be watched films or a watchlist is refused', async () => {
  await expect(readFiles({ 'mine.csv': FILMS })).rejects.toThrow(
    'Rename it to watched.csv or watchlist.csv',
  );
});

test('deleted and orphaned entries are skipped', async () => {
  const diary = createCsv('letterboxdDiary', [{ Name: 'Ronin', 'Watched Date': '2023-01-01' }]);
  const content = await readFiles({
    'watched.csv': FILMS,
    'deleted/diary.csv': diary,
    'orphaned/diary.csv': diary,
  });
  expect(content.items).toHaveLength(1);
  expect(content.skipped_rows).toEqual([
    { file: 'deleted/diary.csv', line: 2, reason: 'You deleted this entry on Letterboxd' },
    { file: 'orphaned/diary.csv', line: 2, reason: 'Letterboxd no longer lists this film' },
  ]);
});

test('an earlier review becomes the note of its viewing', async () => {
  const item = await readItem(
    'letterboxdReviews',
    { ...HEAT_LOG, Review: 'Better now', 'Watched Date': '2024-01-01' },
    { ...HEAT_LOG, Review: 'Long', 'Watched Date': '2020-01-01' },
  );
  expect(item.review?.text).toBe('Better now');
  expect(item.viewings).toContainEqual({ viewed_on: '2020-01-01', rating: null, note: 'Long' });
});

test('a rewatch without a first viewing adds an undated one', async () => {
  const item = await readItem('letterboxdDiary', {
    ...HEAT_LOG,
    Rewatch: 'Yes',
    'Watched Date': '2024-01-01',
  });
  expect(item.viewings.map(({ viewed_on }) => viewed_on)).toEqual(['2024-01-01', null]);
});

test.each([
  ['<blockquote>“Quote”<blockquote>\n\n<i>So</i>\u00a0good 🎬', '“Quote”\n\nSo good 🎬'],
  ['One<br/>Two &amp; <a href="https://example.com">three</a>', 'One\nTwo & three'],
  ['I <3 it, and 1 < 2 > 0', 'I <3 it, and 1 < 2 > 0'],
])('review HTML becomes plain text: %j', async (html, text) => {
  const item = await readItem('letterboxdReviews', { ...HEAT_LOG, Review: html });
  expect(item.review?.text).toBe(text);
});

test('a list keeps its order, and its other films stay out of the library', async () => {
  const { items } = await readFiles({
    'lists/heists.csv': createListFile(
      '1,Ronin,1998,https://boxd.it/b,',
      '2,Heat,1995,https://boxd.it/a,',
    ),
    'watched.csv': FILMS,
  });
  expect(items).toMatchObject([
    { title: 'Heat', status: 'done', lists: [{ position: 2 }] },
    { title: 'Ronin', status: null, lists: [{ position: 1 }] },
  ]);
});

test('an empty list is kept, and starts private', async () => {
  const { member_values } = await readFiles({ 'heists.csv': createListFile() });
  expect(Object.values(member_values.lists)).toEqual([{ name: 'Heists', is_shared: false }]);
});

test('liked films become a list and do not count as watched', async () => {
  const { items, member_values } = await readFiles({ 'likes/films.csv': FILMS });
  expect(items[0].status).toBeNull();
  expect(member_values.lists[items[0].lists[0].list_id].name).toBe('Liked films');
});
