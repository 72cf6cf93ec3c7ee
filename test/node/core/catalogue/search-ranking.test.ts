import { mergeRankedLists } from '@tracker/core/catalogue';
import { expect, test } from 'vitest';
import { createDataSetTitle } from '../../../../dev/sample-catalogue/index.ts';

function mergeNames(nameLists: string[][], query?: string) {
  const lists = nameLists.map((names) =>
    names.map((title) => createDataSetTitle({ id: 'film:1', title })),
  );
  return mergeRankedLists(lists, query).map(({ title }) => title);
}

test('lists take turns, each in its own order', () => {
  expect(mergeNames([['A1', 'A2', 'A3'], [], ['B1', 'B2']])).toEqual([
    'A1',
    'B1',
    'A2',
    'B2',
    'A3',
  ]);
});

test('a title equal to the query leads its turn, whatever its accents and case', () => {
  expect(mergeNames([['Shogun Assassin'], ['Shōgun']], 'shogun')).toEqual([
    'Shōgun',
    'Shogun Assassin',
  ]);
});
