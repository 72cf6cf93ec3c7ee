import { isPlainObject, partition } from 'es-toolkit';
import { getLocalDate, MINUTE_MS, type LocalDate } from '../../common/index.ts';
import { createEpisodeKey, type EpisodeNumber } from '../../library/index.ts';
import { yieldToEventLoop } from '../files/event-loop.ts';
import { SkipRowError } from '../files/import-error.ts';
import { getBaseName } from '../files/picked-files.ts';
import type { ImportEpisode, ImportItem } from '../import-item.ts';
import type { ItemCollector } from './collector.ts';
import {
  addReview,
  createReview,
  ensureViewing,
  EPISODE_RATING_REASON,
  lowerAddedDate,
  padViewings,
  raiseStatus,
} from './item-fields.ts';
import { traktListsSchema, traktRowSchema, type TraktRow } from './trakt-row.ts';

export interface TraktFile {
  path: string;
  elements: unknown[];
}

function hasMedia(element: unknown): boolean {
  return isPlainObject(element) && isPlainObject(element.movie ?? element.show);
}

export function isTraktContent(content: unknown): content is unknown[] {
  if (!Array.isArray(content)) return false;
  return content.some(hasMedia) || traktListsSchema.safeParse(content).success;
}

function parseRow(element: unknown): TraktRow {
  const result = traktRowSchema.safeParse(element);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw new SkipRowError(
    field ? `The value of ${field} is not as Trakt writes it` : 'The row is not a Trakt record',
  );
}

class TraktReader {
  private readonly collector: ItemCollector;
  private readonly timeZone: string;
  private readonly listNamesById = new Map<number, string>();
  private readonly playCountsByItem = new Map<ImportItem, number>();

  constructor(collector: ItemCollector, timeZone: string) {
    this.collector = collector;
    this.timeZone = timeZone;
  }

  addList(traktId: number, name: string): void {
    this.listNamesById.set(traktId, name);
    this.collector.ensureList(name);
  }

  readRow(row: TraktRow, index: number, fileName: string): ImportItem {
    if (row.watched_at !== undefined) return this.readPlay(row);
    if (row.last_watched_at !== undefined) return this.readWatchedTitle(row);
    if (row.rating) return this.readRating(row);
    if (row.episode || row.season)
      throw new SkipRowError('Only viewings are kept for single episodes and seasons');
    if (row.listed_at !== undefined) return this.readListEntry(row, index, fileName);
    if (row.comment && !row.comment.parent_id) return this.readComment(row, row.comment);
    if (row.hidden_at !== undefined) return this.readHiddenTitle(row, fileName);
    throw new SkipRowError('The row is not a viewing, rating, review or list entry');
  }

  /** Applies what depends on all rows of a title. */
  completeItems(): void {
    for (const [item, playCount] of this.playCountsByItem) {
      if (item.type === 'film') {
        padViewings(item, playCount);
      } else if (item.episodes.length === 0) {
        this.collector.addWarning(
          "Some watched series come without their episodes. Include Trakt's watched-history files to bring them.",
        );
      }
    }
  }

  /** Trakt writes an unknown date as the Unix epoch. */
  private getDate(time: string | null | undefined): LocalDate | null {
    const timestamp = Date.parse(time ?? '');
    return timestamp >= MINUTE_MS ? getLocalDate(timestamp, this.timeZone) : null;
  }

  private ensureItem(row: TraktRow, time: string | null | undefined): ImportItem {
    const media = row.movie ?? row.show;
    if (!media) throw new SkipRowError('The row is not about a film or series');
    const type = row.movie ? 'film' : 'series';
    const { trakt: traktId, ...ids } = media.ids;
    const key = traktId ?? JSON.stringify([ids.tmdb, ids.imdb, ids.tvdb, media.title, media.year]);
    const item = this.collector.ensureItem(`${type}:${key}`, {
      type,
      title: media.title?.trim() ?? '',
      year: media.year ?? null,
      ids,
    });
    lowerAddedDate(item, this.getDate(time));
    return item;
  }

  /** A series that was seen stays paused until a row names its episodes. */
  private ensureSeenItem(row: TraktRow, time: string | null | undefined): ImportItem {
    const item = this.ensureItem(row, time);
    raiseStatus(item, item.type === 'film' ? 'done' : 'paused');
    return item;
  }

  private addEpisode(series: ImportItem, episode: ImportEpisode & EpisodeNumber): void {
    this.collector.addEpisode(series, createEpisodeKey(episode.season, episode.episode), episode);
    raiseStatus(series, 'in_progress');
    lowerAddedDate(series, episode.watched_on);
  }

  private readPlay(row: TraktRow): ImportItem {
    const item = this.ensureSeenItem(row, row.watched_at);
    const watchedOn = this.getDate(row.watched_at);
    if (row.episode) {
      const { season, number, ids } = row.episode;
      this.addEpisode(item, {
        season,
        episode: number,
        tvdb_id: ids?.tvdb,
        imdb_id: ids?.imdb,
        watched_on: watchedOn,
      });
    } else if (row.movie && watchedOn) {
      ensureViewing(item, watchedOn);
    }
    return item;
  }

  private readWatchedTitle(row: TraktRow): ImportItem {
    const item = this.ensureSeenItem(row, row.last_watched_at);
    const lastWatchedOn = this.getDate(row.last_watched_at);
    if (row.movie && lastWatchedOn) ensureViewing(item, lastWatchedOn);
    this.playCountsByItem.set(item, row.plays ?? 0);
    for (const season of row.seasons ?? []) {
      for (const { number, last_watched_at } of season.episodes) {
        this.addEpisode(item, {
          season: season.number,
          episode: number,
          watched_on: this.getDate(last_watched_at),
        });
      }
    }
    return item;
  }

  private readRating(row: TraktRow): ImportItem {
    const item = this.ensureSeenItem(row, row.rated_at);
    if (row.episode || row.season) this.collector.addWarning(`${EPISODE_RATING_REASON}.`);
    else item.rating = row.rating ?? null;
    return item;
  }

  private readComment(
    row: TraktRow,
    { comment, spoiler }: NonNullable<TraktRow['comment']>,
  ): ImportItem {
    const item = this.ensureSeenItem(row, null);
    const html = comment.replace(/\[(\/?)spoiler\]/gi, '<$1spoiler>');
    const review = createReview(html, null, spoiler ?? false);
    if (review) addReview(item, review);
    return item;
  }

  /** Dropped titles have the same fields as those hidden from Trakt's calendar or suggestions. */
  private readHiddenTitle(row: TraktRow, fileName: string): ImportItem {
    if (!fileName.includes('dropped'))
      throw new SkipRowError(
        'Hidden titles are imported only from a file named hidden-dropped.json',
      );
    const item = this.ensureItem(row, row.hidden_at);
    raiseStatus(item, 'dropped');
    return item;
  }

  /** Watchlist rows and list rows have the same fields, so the file name decides. */
  private readListEntry(row: TraktRow, index: number, fileName: string): ImportItem {
    const item = this.ensureItem(row, row.listed_at);
    const [, traktId, slug] = /\blist-(\d+)-(.+)\.json$/.exec(fileName) ?? [];
    if (!traktId && fileName.includes('watchlist')) {
      raiseStatus(item, 'watchlist');
      item.private_notes ??= row.notes?.trim() || null;
    } else {
      if (!traktId && !fileName.includes('favorites')) {
        this.collector.addWarning(
          `${fileName} is imported as a list. If it is your watchlist, rename it to watchlist.json.`,
        );
      }
      const nameFromFile = (slug ?? fileName.replace(/^lists-|\.json$/g, '')).replace(/-/g, ' ');
      const listId = this.collector.ensureList(
        this.listNamesById.get(Number(traktId)) ?? nameFromFile,
      );
      this.collector.addToList(item, listId, row.rank ?? index + 1);
    }
    return item;
  }
}

export async function readTraktFiles(
  files: TraktFile[],
  collector: ItemCollector,
  timeZone: string,
): Promise<void> {
  const reader = new TraktReader(collector, timeZone);
  const [titleFiles, listFiles] = partition(files, ({ elements }) => elements.some(hasMedia));
  for (const { ids, name } of listFiles.flatMap(({ elements }) =>
    traktListsSchema.parse(elements),
  )) {
    reader.addList(ids.trakt, name.trim());
  }
  for (const { path, elements } of titleFiles) {
    const fileName = getBaseName(path);
    await collector.readArray(path, elements, (element, index) =>
      reader.readRow(parseRow(element), index, fileName),
    );
    // A history comes as many pages that are each shorter than one chunk.
    await yieldToEventLoop();
  }
  reader.completeItems();
}
