import type { TitleType, TrackedTitle } from '../catalogue/index.ts';
import { normalizeText } from '../common/index.ts';
import type { LibraryEntry } from './entry.ts';
import type { Status } from './title-record.ts';

export type LibrarySort = 'added' | 'rating' | 'title';

/** A null `type` or `status` and an empty `text` match every entry. */
export interface LibraryQuery {
  type: TitleType | null;
  status: Status | null;
  text: string;
  sort: LibrarySort;
}

interface NormalizedTitle {
  sortKey: string;
  searchText: string;
}

// Normalising costs far more than filtering or sorting, and titles are immutable.
const normalizedTitles = new WeakMap<TrackedTitle, NormalizedTitle>();

function getNormalizedTitle(title: TrackedTitle): NormalizedTitle {
  let normalized = normalizedTitles.get(title);
  if (!normalized) {
    const sortKey = normalizeText(title.title);
    normalized = { sortKey, searchText: [sortKey, ...title.authors.map(normalizeText)].join(' ') };
    normalizedTitles.set(title, normalized);
  }
  return normalized;
}

const PRIMARY_SORT_KEYS: Record<LibrarySort, (entry: LibraryEntry) => number | string> = {
  added: () => 0,
  rating: ({ rating }) => -(rating ?? 0),
  title: ({ title }) => getNormalizedTitle(title).sortKey,
};

/** Ties go to the newest entry, then to the lowest key, so every device shows the same order. */
function sortEntries(entries: LibraryEntry[], sort: LibrarySort): LibraryEntry[] {
  const getPrimaryKey = PRIMARY_SORT_KEYS[sort];
  return entries
    .map((entry) => ({
      entry,
      primaryKey: getPrimaryKey(entry),
      addedAt: entry.record.added_at?.value ?? 0,
    }))
    .sort((left, right) => {
      if (left.primaryKey !== right.primaryKey) return left.primaryKey < right.primaryKey ? -1 : 1;
      if (left.addedAt !== right.addedAt) return left.addedAt > right.addedAt ? -1 : 1;
      return left.entry.title.id < right.entry.title.id ? -1 : 1;
    })
    .map(({ entry }) => entry);
}

/** Each word of `query.text` must occur in the title or an author, ignoring case and accents. */
export function queryLibrary(
  entries: readonly LibraryEntry[],
  query: LibraryQuery,
): LibraryEntry[] {
  const words = normalizeText(query.text).split(' ').filter(Boolean);
  const matchingEntries = entries.filter(
    ({ title, status }) =>
      (query.type === null || title.type === query.type) &&
      (query.status === null || status === query.status) &&
      words.every((word) => getNormalizedTitle(title).searchText.includes(word)),
  );
  return sortEntries(matchingEntries, query.sort);
}
