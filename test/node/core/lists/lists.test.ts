import type { TrackedTitle } from '@tracker/core/catalogue';
import { addToLibrary, isInLibrary, removeEntry } from '@tracker/core/library';
import {
  addToList,
  getMemberLists,
  groupItemsByList,
  listFormSchema,
  planListMove,
  removeFromList,
  saveList,
  type ListItem,
} from '@tracker/core/lists';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { LIST_IDS } from '../../../support/record-arbitraries.ts';
import { createTestLibrary, createTitle } from '../library/test-library.ts';

const [LIST_ID] = LIST_IDS;
const getKeys = (items: ListItem[]) => items.map(({ titleKey }) => titleKey);

describe('membership', () => {
  const [film, series, book] = [
    createTitle('film:1'),
    createTitle('series:1'),
    createTitle('book:OL1W'),
  ];
  let library: ReturnType<typeof createTestLibrary>;
  const getItems = () =>
    groupItemsByList([film, series, book].map(library.getRecord)).get(LIST_ID) ?? [];
  const appendTitle = (title: TrackedTitle) =>
    library.runAction(title, addToList, LIST_ID, getItems());

  beforeEach(() => {
    library = createTestLibrary();
    for (const title of [series, book, film]) appendTitle(title);
  });

  test('a list keeps all three types in the order of adding', () => {
    expect(getKeys(getItems())).toEqual([series.id, book.id, film.id]);
  });

  test('adding a title again leaves it where it is', () => {
    appendTitle(series);
    expect(getKeys(getItems())).toEqual([series.id, book.id, film.id]);
  });

  test('listing a title does not add it to the library', () => {
    expect(isInLibrary(library.getRecord(film))).toBe(false);
  });

  test('a title that leaves the library stays on the list', () => {
    library.runAction(book, addToLibrary);
    library.runAction(book, removeEntry);
    expect(getKeys(getItems())).toContain(book.id);
  });

  test('undoing a removal restores the position', () => {
    const undoRemoval = library.runAction(book, removeFromList, LIST_ID);
    expect(getKeys(getItems())).toEqual([series.id, film.id]);
    undoRemoval();
    expect(getKeys(getItems())).toEqual([series.id, book.id, film.id]);
  });
});

describe('planListMove', () => {
  /** Sorts through the records, as a device does. A later item replaces one with the same key. */
  function sortItems(items: ListItem[]) {
    const positionsByKey = new Map(items.map(({ titleKey, position }) => [titleKey, position]));
    const records = Array.from(positionsByKey, ([title_key, value]) => ({
      title_key,
      list_positions: { [LIST_ID]: { value, stamp: 1 } },
    }));
    return groupItemsByList(records).get(LIST_ID) ?? [];
  }

  function createItems(positions: number[]) {
    return sortItems(
      positions.map((position, index) => ({ titleKey: `film:${index + 1}`, position })),
    );
  }

  function moveAndCheckItem(items: ListItem[], sourceIndex: number, targetIndex: number) {
    const expectedKeys = getKeys(items);
    const [movedKey = ''] = expectedKeys.splice(sourceIndex, 1);
    expectedKeys.splice(targetIndex, 0, movedKey);
    const movedItems = sortItems([...items, ...planListMove(items, movedKey, targetIndex)]);
    expect(getKeys(movedItems)).toEqual(expectedKeys);
    return movedItems;
  }

  test('changes one position in a list of 5,000', () => {
    expect(planListMove(createItems(range(5_000)), 'film:5000', 1)).toEqual([
      { titleKey: 'film:5000', position: 0.5 },
    ]);
  });

  test('changes nothing for a title that is not on the list', () => {
    expect(planListMove(createItems([1, 2]), 'film:9', 0)).toEqual([]);
  });

  test('reaches the target index in any list, equal positions included', () => {
    const positionLists = fc.array(fc.integer({ min: -2, max: 3 }), { minLength: 1 });
    fc.assert(
      fc.property(positionLists, fc.array(fc.tuple(fc.nat(), fc.nat())), (positions, moves) => {
        let items = createItems(positions);
        for (const [source, target] of moves) {
          items = moveAndCheckItem(items, source % items.length, target % items.length);
        }
      }),
    );
  });

  test('keeps the order when one gap is halved 200 times', () => {
    let items = createItems([100_000, 100_001, 100_002, 100_003]);
    for (let moveCount = 0; moveCount < 200; moveCount += 1) items = moveAndCheckItem(items, 2, 1);
  });
});

test('lists are in order of name, without deleted ones', () => {
  const createCell = (name: string) => ({ value: name, stamp: 1 });
  const lists = { a: createCell('Zombies'), b: createCell('été'), c: { value: null, stamp: 1 } };
  expect(getMemberLists({ lists }).map(({ name }) => name)).toEqual(['été', 'Zombies']);
});

test('a list without a sharing cell is private', () => {
  const lists = { [LIST_ID]: { value: 'Noir', stamp: 1 } };
  expect(getMemberLists({ lists })).toMatchObject([{ is_shared: false }]);
});

describe('saveList', () => {
  const context = { memberRecord: {}, topTen: [], stamp: 1, now: 1, today: '2025-01-01' };
  const list = { name: 'Noir', is_shared: true };

  test('a rename writes only the name', () => {
    expect(saveList(context, LIST_ID, { ...list, name: 'Crime' }, list).member).toEqual({
      lists: { [LIST_ID]: { value: 'Crime', stamp: 1 } },
    });
  });

  test('a sharing change writes only the sharing', () => {
    expect(saveList(context, LIST_ID, { ...list, is_shared: false }, list).member).toEqual({
      list_sharing: { [LIST_ID]: { value: false, stamp: 1 } },
    });
  });

  test('an unchanged list writes nothing', () => {
    expect(saveList(context, LIST_ID, list, list)).toEqual({});
  });
});

test('a name of spaces is rejected', () => {
  const { error } = listFormSchema.safeParse({ name: '  ', is_shared: false });
  expect(error?.issues[0]?.message).toBe('Enter a name');
});
