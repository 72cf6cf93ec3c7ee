import { normalizeText } from '../../common/index.ts';
import type { Status } from '../../library/index.ts';
import { quoteValue, SkipRowError } from '../files/import-error.ts';
import type { TableRow } from '../files/table.ts';
import type { ImportItem } from '../import-item.ts';
import type { ItemCollector } from './collector.ts';
import {
  ensureViewing,
  EPISODE_RATING_REASON,
  lowerAddedDate,
  padViewings,
  raiseStatus,
  readRating,
} from './item-fields.ts';
import type { TableSource } from './table-source.ts';

/** The only files of the archive that are opened. Others hold login tokens and IP addresses. */
export const TV_TIME_FILE_NAME =
  /^(?:tracking-prod-records|ratings-live-votes|ratings-3-prod-episode_votes|tv_show_rate|lists-prod-lists)\b/;

/** Files that mark an archive as TV Time's even when it holds none of the above. */
export const TV_TIME_MARKER_NAME =
  /^(?:followed_tv_show|user_tv_show_data|seen_episode|access_token|refresh_token)/;

const SIGNATURES = {
  seriesRecords: ['key', 's_id'],
  oldRecords: ['uuid', 'type', 'entity_type'],
  seriesRatings: ['tv_show_id', 'rating'],
  votes: ['vote_key'],
  lists: ['s_key', 'objects'],
};

const RATINGS_BY_VOTE_CODE = new Map([
  ['1', 2],
  ['27', 4],
  ['28', 6],
  ['29', 8],
  ['3', 10],
]);
const OTHER_ROW_REASON = 'The row holds totals or other data, not a viewing or a followed title';

class TvTimeReader {
  private readonly collector: ItemCollector;
  private readonly timeZone: string;
  private readonly seriesForLater = new Set<ImportItem>();
  private readonly rewatchCountsByFilm = new Map<ImportItem, number>();
  private unnamedListCount = 0;

  constructor(collector: ItemCollector, timeZone: string) {
    this.collector = collector;
    this.timeZone = timeZone;
  }

  readSeriesRecord(row: TableRow): ImportItem {
    const key = row.getText('key').toLowerCase();
    if (/^(?:re)?watch-episode/.test(key)) return this.readEpisode(row, 's_id');
    if (!key.startsWith('user-series')) throw new SkipRowError(OTHER_ROW_REASON);
    const series = this.ensureSeries(row, 's_id', 'series_name');
    const isUnfollowed = row.getText('is_followed') !== '' && !row.getBoolean('is_followed');
    const isForLater = row.getBoolean('is_for_later');
    const isDropped = row.getBoolean('is_archived') || (isUnfollowed && !isForLater);
    raiseStatus(series, isDropped ? 'dropped' : 'watchlist');
    if (isForLater) this.seriesForLater.add(series);
    return series;
  }

  /** The older file holds the films, and a part of the episodes. */
  readOldRecord(row: TableRow): ImportItem {
    const type = row.getText('type').toLowerCase();
    const entityType = row.getText('entity_type').toLowerCase();
    const isViewing = type === 'watch' || type === 'rewatch';
    if (entityType === 'movie') return this.readFilm(row, isViewing ? 'done' : 'watchlist');
    if (entityType === 'episode' && isViewing) return this.readEpisode(row, 'series_id');
    throw new SkipRowError(OTHER_ROW_REASON);
  }

  readSeriesRating(row: TableRow): ImportItem {
    const rating = readRating(row, 'rating', 5);
    const series = this.ensureSeries(row, 'tv_show_id', 'tv_show_name');
    series.rating = rating;
    raiseStatus(series, 'paused');
    return series;
  }

  readVote(row: TableRow): ImportItem {
    if (row.getText('uuid') === '' || row.getInteger('episode_id'))
      throw new SkipRowError(EPISODE_RATING_REASON);
    const code = row.getText('vote_key').split('-').at(-1) ?? '';
    const rating = RATINGS_BY_VOTE_CODE.get(code);
    if (!rating) throw new SkipRowError(`The rating code ${quoteValue(code)} is unknown`);
    const film = this.ensureFilm(row);
    // Votes have no time, so the archive does not show which of several is the current one.
    if (film.rating !== null && film.rating !== rating) {
      this.collector.addWarning('Some films have several ratings. The highest is kept.');
    }
    film.rating = Math.max(film.rating ?? 0, rating);
    raiseStatus(film, 'done');
    return film;
  }

  /** One row holds a whole list, as printed Go maps. It counts towards the list's first title. */
  readList(row: TableRow): ImportItem {
    const objects = row.getText('objects').split('map[').slice(1);
    const items = objects.flatMap((object) => {
      const key = object.includes('type:movie')
        ? `film:${/\buuid:([\w-]+)/.exec(object)?.[1]}`
        : `series:${Number(/\bid:([\d.e+]+)/.exec(object)?.[1])}`;
      const item = this.collector.findItem(key);
      if (!item)
        this.collector.addWarning('List entries that the archive gives no title for are left out.');
      return item ?? [];
    });
    const [firstItem] = items;
    if (!firstItem) throw new SkipRowError('The row lists no title of this archive');
    const listId = this.collector.ensureList(row.getText('name') || this.createListName());
    items.forEach((item, index) => this.collector.addToList(item, listId, index + 1));
    return firstItem;
  }

  /** Applies what depends on all rows of a title. */
  completeItems(): void {
    for (const series of this.seriesForLater) {
      if (series.status === 'in_progress') series.status = 'paused';
    }
    for (const [film, rewatchCount] of this.rewatchCountsByFilm) {
      if (film.status === 'done') padViewings(film, rewatchCount + 1);
    }
  }

  private createListName(): string {
    this.unnamedListCount += 1;
    return `TV Time list ${this.unnamedListCount}`;
  }

  private ensureSeries(row: TableRow, idColumn: string, nameColumn: string): ImportItem {
    const tvdbId = row.getInteger(idColumn);
    if (!tvdbId) throw new SkipRowError('The row has no series id');
    const createdOn = row.getDateOfUtcTime('created_at', this.timeZone);
    const series = this.collector.ensureItem(`series:${tvdbId}`, {
      type: 'series',
      title: '',
      ids: { tvdb: tvdbId },
    });
    if (series.title === '') {
      // TVDB tells namesakes apart by year: "The Flash (2014)".
      const name = row.getText(nameColumn);
      const [, title = name, year] = /^(.+) \((\d{4})\)$/.exec(name) ?? [];
      series.title = title;
      series.year = year ? Number(year) : null;
    }
    lowerAddedDate(series, createdOn);
    return series;
  }

  private readEpisode(row: TableRow, seriesIdColumn: string): ImportItem {
    const tvdbId = row.getInteger('ep_id') || row.getInteger('episode_id') || undefined;
    const season = row.getInteger('season_number') ?? row.getInteger('s_no');
    const episode = row.getInteger('episode_number') ?? row.getInteger('ep_no');
    if (!tvdbId && (season === null || episode === null))
      throw new SkipRowError('The row names no episode');
    const series = this.ensureSeries(row, seriesIdColumn, 'series_name');
    this.collector.addEpisode(series, String(tvdbId ?? `${season}:${episode}`), {
      season,
      episode,
      tvdb_id: tvdbId,
      watched_on: row.getDateOfUtcTime('created_at', this.timeZone),
    });
    raiseStatus(series, 'in_progress');
    return series;
  }

  private ensureFilm(row: TableRow): ImportItem {
    const uuid = row.getText('uuid').toLowerCase();
    if (uuid === '') throw new SkipRowError('The row has no film id');
    const film = this.collector.ensureItem(`film:${uuid}`, { type: 'film', title: '' });
    film.title ||= row.getText('movie_name');
    return film;
  }

  private readFilm(row: TableRow, status: Status): ImportItem {
    const createdOn = row.getDateOfUtcTime('created_at', this.timeZone);
    const rewatchCount = row.getInteger('rewatch_count');
    const film = this.ensureFilm(row);
    if (status === 'done') ensureViewing(film, createdOn);
    raiseStatus(film, status);
    lowerAddedDate(film, createdOn);
    if (rewatchCount) this.rewatchCountsByFilm.set(film, rewatchCount);

    // An unknown release date is 0001-01-01, and another row of the film may have the real one.
    const releaseYear = /\b(?:18|19|20)\d{2}/.exec(
      `${row.getText('release_date')} ${row.getText('release_date_range_key')}`,
    );
    if (releaseYear) film.year ??= Number(releaseYear[0]);
    // The name can be in the original language, while the sort key has an English slug.
    const englishTitle = normalizeText(
      row.getText('alpha_range_key').replace(/^(?:\w+-alpha-)(?:watch-alpha-)?/i, ''),
    );
    if (englishTitle !== normalizeText(film.title)) film.alternative_titles.push(englishTitle);
    return film;
  }
}

export const tvTimeSource: TableSource = {
  name: 'tvtime',
  signatures: Object.values(SIGNATURES),
  async readTables(tables, collector, timeZone) {
    async function readMatchingTables(
      columns: string[],
      readRow: (row: TableRow) => ImportItem,
    ): Promise<void> {
      for (const table of tables) {
        if (table.hasColumns(...columns)) await collector.readTable(table, readRow);
      }
    }

    const reader = new TvTimeReader(collector, timeZone);
    await readMatchingTables(SIGNATURES.seriesRecords, (row) => reader.readSeriesRecord(row));
    await readMatchingTables(SIGNATURES.oldRecords, (row) => reader.readOldRecord(row));
    await readMatchingTables(SIGNATURES.seriesRatings, (row) => reader.readSeriesRating(row));
    await readMatchingTables(SIGNATURES.votes, (row) => reader.readVote(row));
    await readMatchingTables(SIGNATURES.lists, (row) => reader.readList(row));
    reader.completeItems();
  },
};
