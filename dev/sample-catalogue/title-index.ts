import type { TitleKey, TitleType } from '@tracker/core/catalogue';
import { normalizeText } from '@tracker/core/common';
import type { DataSetTitle } from './data-set.ts';

/** Bounds the cost of a request in a data set of thousands of titles. */
const MAX_SIMILAR_CANDIDATE_COUNT = 500;

export type ExternalIdSource = 'imdb_id' | 'tvdb_id' | 'isbn';

export interface EpisodeMatch {
  title: DataSetTitle;
  season: number;
  episode: number;
}

/** In-memory queries over a data set's titles. Lists keep the data set's order unless ranked. */
export interface TitleIndex {
  /** Adds the title, or replaces the one with the same key. */
  putTitle(title: DataSetTitle): void;
  removeTitle(titleKey: TitleKey): void;
  getTitle(titleKey: TitleKey): DataSetTitle | undefined;
  listTitles(type: TitleType): DataSetTitle[];
  /** Each word of `query` must start a word of the title or an author. Exact titles come first. */
  searchTitles(query: string, types: readonly TitleType[]): DataSetTitle[];
  findByExternalId(source: ExternalIdSource, id: string | number): DataSetTitle | undefined;
  findEpisodeByExternalId(source: ExternalIdSource, id: string | number): EpisodeMatch | undefined;
  /** Titles of the same type, by descending count of shared genres. */
  listSimilarTitles(title: DataSetTitle): DataSetTitle[];
}

interface IndexedTitle {
  title: DataSetTitle;
  normalizedTitle: string;
  /** Each searchable word, preceded by a space. */
  searchText: string;
}

function listExternalIds({ imdb_id, tvdb_id, isbns = [] }: Partial<DataSetTitle>): string[] {
  return [
    ...(imdb_id ? [`imdb_id:${imdb_id}`] : []),
    ...(tvdb_id ? [`tvdb_id:${tvdb_id}`] : []),
    ...isbns.map((isbn) => `isbn:${isbn}`),
  ];
}

export function createTitleIndex(titles: DataSetTitle[]): TitleIndex {
  const rowsByKey = new Map<TitleKey, IndexedTitle>();
  const titlesByExternalId = new Map<string, DataSetTitle>();
  const episodesByExternalId = new Map<string, EpisodeMatch>();

  function removeExternalIds(titleKey: TitleKey): void {
    const row = rowsByKey.get(titleKey);
    if (!row) return;
    for (const externalId of listExternalIds(row.title)) titlesByExternalId.delete(externalId);
    for (const externalId of row.title.episode_ids.flatMap(listExternalIds)) {
      episodesByExternalId.delete(externalId);
    }
  }

  function putTitle(title: DataSetTitle): void {
    removeExternalIds(title.id);
    const normalizedTitle = normalizeText(title.title);
    const otherText = normalizeText([title.original_title ?? '', ...title.authors].join(' '));
    const searchText = ` ${normalizedTitle} ${otherText}`;
    rowsByKey.set(title.id, { title, normalizedTitle, searchText });
    for (const externalId of listExternalIds(title)) titlesByExternalId.set(externalId, title);
    for (const { season, episode, ...ids } of title.episode_ids) {
      const match = { title, season, episode };
      for (const externalId of listExternalIds(ids)) episodesByExternalId.set(externalId, match);
    }
  }

  function listTitles(type: TitleType): DataSetTitle[] {
    return Array.from(rowsByKey.values(), (row) => row.title).filter(
      (title) => title.type === type,
    );
  }

  for (const title of titles) putTitle(title);

  return {
    putTitle,
    listTitles,
    removeTitle(titleKey) {
      removeExternalIds(titleKey);
      rowsByKey.delete(titleKey);
    },
    getTitle: (titleKey) => rowsByKey.get(titleKey)?.title,
    findByExternalId: (source, id) => titlesByExternalId.get(`${source}:${id}`),
    findEpisodeByExternalId: (source, id) => episodesByExternalId.get(`${source}:${id}`),
    searchTitles(query, types) {
      const normalizedQuery = normalizeText(query);
      if (!normalizedQuery) return [];
      const prefixes = normalizedQuery.split(' ').map((word) => ` ${word}`);
      const exactMatches: DataSetTitle[] = [];
      const otherMatches: DataSetTitle[] = [];
      for (const { title, normalizedTitle, searchText } of rowsByKey.values()) {
        if (!prefixes.every((prefix) => searchText.includes(prefix))) continue;
        if (!types.includes(title.type)) continue;
        (normalizedTitle === normalizedQuery ? exactMatches : otherMatches).push(title);
      }
      return [...exactMatches, ...otherMatches];
    },
    listSimilarTitles({ id, type, genres }) {
      return listTitles(type)
        .slice(0, MAX_SIMILAR_CANDIDATE_COUNT)
        .map((title) => ({
          title,
          sharedGenreCount: title.genres.filter((genre) => genres.includes(genre)).length,
        }))
        .filter(({ title, sharedGenreCount }) => sharedGenreCount > 0 && title.id !== id)
        .sort((first, second) => second.sharedGenreCount - first.sharedGenreCount)
        .map(({ title }) => title);
    },
  };
}
