import type { TrackedTitle } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import {
  compareEpisodes,
  parseEpisodeKey,
  UNKNOWN_DATE,
  type EpisodeKey,
  type EpisodeNumber,
  type LibraryEntry,
  type Viewing,
} from '../library/index.ts';

/** A four-digit year, or UNKNOWN_DATE for undated history. Either is a prefix of its dates. */
export type DiaryPeriod = string;

interface BaseDiaryItem {
  title: TrackedTitle;
  date: LocalDate | null;
}

export interface ViewingItem extends BaseDiaryItem {
  kind: 'viewing';
  viewingId: string;
  viewing: Viewing;
  /** The title's rating stands in while none of its viewings has a rating. */
  rating: number | null;
}

/** The episodes of one series on one day. */
export interface EpisodesItem extends BaseDiaryItem {
  kind: 'episodes';
  episodeKeys: EpisodeKey[];
}

export type DiaryItem = ViewingItem | EpisodesItem;

export interface DiaryMonth {
  /** YYYY-MM, or null for undated history. */
  month: string | null;
  items: DiaryItem[];
}

/** The periods that hold any history: years from the newest, then UNKNOWN_DATE. */
export function listDiaryPeriods(entries: readonly LibraryEntry[]): DiaryPeriod[] {
  const dates = new Set<string>();
  for (const { record } of entries) {
    for (const episodeKey in record.marks) {
      const date = record.marks[episodeKey]?.value;
      if (date) dates.add(date);
    }
    for (const viewingId in record.viewings) {
      const viewing = record.viewings[viewingId]?.value;
      if (viewing) dates.add(viewing.viewed_on ?? UNKNOWN_DATE);
    }
  }
  const hasUndatedHistory = dates.delete(UNKNOWN_DATE);
  const years = [...new Set(Array.from(dates, (date) => date.slice(0, 4)))].sort().reverse();
  return hasUndatedHistory ? [...years, UNKNOWN_DATE] : years;
}

function listViewingItems(entry: LibraryEntry, period: DiaryPeriod): ViewingItem[] {
  const { title, record } = entry;
  const items: ViewingItem[] = [];
  for (const viewingId in record.viewings) {
    const viewing = record.viewings[viewingId]?.value;
    if (!viewing || !(viewing.viewed_on ?? UNKNOWN_DATE).startsWith(period)) continue;
    const hasRatedViewing = Object.values(record.viewings).some(({ value }) => value?.rating);
    const rating = hasRatedViewing ? viewing.rating : entry.rating;
    items.push({ kind: 'viewing', title, date: viewing.viewed_on, viewingId, viewing, rating });
  }
  return items;
}

function listEpisodesItems({ title, record }: LibraryEntry, period: DiaryPeriod): EpisodesItem[] {
  const itemsByDate = new Map<LocalDate | null, EpisodesItem>();
  for (const episodeKey in record.marks) {
    const mark = record.marks[episodeKey]?.value;
    if (!mark?.startsWith(period)) continue;
    const date = mark === UNKNOWN_DATE ? null : mark;
    const item = itemsByDate.get(date);
    if (item) item.episodeKeys.push(episodeKey);
    else itemsByDate.set(date, { kind: 'episodes', title, date, episodeKeys: [episodeKey] });
  }
  return [...itemsByDate.values()];
}

function compareTitleNames({ title: left }: DiaryItem, { title: right }: DiaryItem): number {
  if (left.title === right.title) return 0;
  return left.title < right.title ? -1 : 1;
}

/** The history of `period`, newest first. Items of one day are in order of name. */
export function listDiaryMonths(
  entries: readonly LibraryEntry[],
  period: DiaryPeriod,
): DiaryMonth[] {
  // Grouping first leaves at most 366 dates to sort, however many items there are.
  const itemsByDate = new Map<LocalDate | null, DiaryItem[]>();
  for (const entry of entries) {
    const listItems = entry.title.type === 'series' ? listEpisodesItems : listViewingItems;
    for (const item of listItems(entry, period)) {
      const dayItems = itemsByDate.get(item.date);
      if (dayItems) dayItems.push(item);
      else itemsByDate.set(item.date, [item]);
    }
  }

  const months: DiaryMonth[] = [];
  for (const date of [...itemsByDate.keys()].sort().reverse()) {
    const month = date?.slice(0, 7) ?? null;
    const items = itemsByDate.get(date)?.sort(compareTitleNames) ?? [];
    const lastMonth = months.at(-1);
    if (lastMonth?.month === month) lastMonth.items = lastMonth.items.concat(items);
    else months.push({ month, items });
  }
  return months;
}

/** In ascending order. */
export function listItemEpisodes({ episodeKeys }: EpisodesItem): EpisodeNumber[] {
  return episodeKeys.map(parseEpisodeKey).sort(compareEpisodes);
}

export function getDiaryItemKey(item: DiaryItem): string {
  return `${item.title.id}/${item.kind === 'viewing' ? item.viewingId : item.date}`;
}
