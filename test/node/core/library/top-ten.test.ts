import {
  addToLibrary,
  addToTopTen,
  isInLibrary,
  moveInTopTen,
  removeEntry,
  removeFromTopTen,
  replaceInTopTen,
} from '@tracker/core/library';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestLibrary, createTitle, NOW } from './test-library.ts';

const createFilm = (id: number) => createTitle(`film:${id}`);
const createKeys = (...ids: number[]) => ids.map((id) => `film:${id}`);

/** The Top 10 holds film:1 to film:`itemCount`. */
function createLibraryWithTopTen(itemCount: number) {
  const library = createTestLibrary();
  for (const id of range(1, itemCount + 1)) library.runAction(createFilm(id), addToTopTen);
  return library;
}

test('adding an untracked title creates it as watchlist', () => {
  const { record, status } = createLibraryWithTopTen(1).getEntry(createFilm(1));
  expect(isInLibrary(record)).toBe(true);
  expect(status).toBe('watchlist');
});

test('adding a title twice keeps its position', () => {
  const library = createLibraryWithTopTen(3);
  library.runAction(createFilm(1), addToTopTen);
  expect(library.listTopTen()).toEqual(createKeys(1, 2, 3));
});

test('an eleventh title is refused', () => {
  expect(() => createLibraryWithTopTen(10).runAction(createFilm(11), addToTopTen)).toThrow(
    RangeError,
  );
});

test('a replacement takes the position of the replaced title', () => {
  const library = createLibraryWithTopTen(10);
  library.runAction(createFilm(11), replaceInTopTen, 'film:4');
  expect(library.listTopTen()).toEqual(createKeys(1, 2, 3, 11, 5, 6, 7, 8, 9, 10));
});

test('removing an entry closes its gap, also once the title is added again', () => {
  const library = createLibraryWithTopTen(3);
  library.runAction(createFilm(2), removeEntry);
  library.runAction(createFilm(2), addToLibrary);
  expect(library.listTopTen()).toEqual(createKeys(1, 3));
});

test('a title that another device removed is hidden', () => {
  const library = createLibraryWithTopTen(3);
  library.applyPatch({ title: { title_key: 'film:2', removed_at: NOW + 1_000 } });
  expect(library.listTopTen()).toEqual(createKeys(1, 3));
});

test('leaving the Top 10 keeps the entry', () => {
  const library = createLibraryWithTopTen(2);
  library.runAction(createFilm(1), removeFromTopTen, 'film:1');
  expect(library.listTopTen()).toEqual(createKeys(2));
  expect(isInLibrary(library.getRecord(createFilm(1)))).toBe(true);
});

test.each([
  { targetIndex: -1, expectedIds: [2, 1, 3] },
  { targetIndex: 0, expectedIds: [2, 1, 3] },
  { targetIndex: 2, expectedIds: [1, 3, 2] },
  { targetIndex: 9, expectedIds: [1, 3, 2] },
])(
  'moving the second title to index $targetIndex gives $expectedIds',
  ({ targetIndex, expectedIds }) => {
    const library = createLibraryWithTopTen(3);
    library.runAction(createFilm(2), moveInTopTen, 'film:2', targetIndex);
    expect(library.listTopTen()).toEqual(createKeys(...expectedIds));
  },
);

test('removing an entry keeps the Top 10 items whose records have not been pulled yet', () => {
  const library = createTestLibrary();
  const [pulledFilm, unpulledFilm] = [createTitle('film:1'), createTitle('film:2')];
  library.runAction(pulledFilm, addToLibrary);
  library.applyPatch({
    member: { top_ten: { value: [pulledFilm.id, unpulledFilm.id], stamp: 1 } },
  });
  library.runAction(pulledFilm, removeEntry);
  library.runAction(unpulledFilm, addToLibrary);
  expect(library.listTopTen()).toEqual([unpulledFilm.id]);
});
