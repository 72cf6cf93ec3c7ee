import { SkipRowError } from '../files/import-error.ts';
import type { TableRow } from '../files/table.ts';
import {
  importedImdbIdSchema,
  MAX_NAME_COUNT,
  type ImportItem,
  type ImportItemFields,
} from '../import-item.ts';
import { getEarlierDate } from '../precedence.ts';
import type { ItemCollector } from './collector.ts';
import { lowerAddedDate, raiseStatus, readRating } from './item-fields.ts';
import type { TableSource } from './table-source.ts';

// Both spellings of a type, "tvMiniSeries" and "TV Mini Series", reduce to lower-case letters.
const SERIES_TYPE = /^(?:tv)?(?:mini)?series$/;
const FILM_TYPE = /^(?:tv)?(?:movie|short|special|video|featurefilm|shortfilm)$/;
const UNTRACKED_TYPE = /game|podcast|musicvideo/;

/** A colon can be part of either name in "Show: Episode", so each prefix is a candidate. */
function listSeriesTitles(episodeTitle: string): string[] {
  const parts = episodeTitle.split(': ', MAX_NAME_COUNT);
  return parts.slice(1).map((_part, index) => parts.slice(0, index + 1).join(': '));
}

function readIdentity(row: TableRow, imdbId: string): ImportItemFields {
  const titleType = row
    .getText('Title Type')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  if (UNTRACKED_TYPE.test(titleType))
    throw new SkipRowError('Games, podcasts and music videos are not tracked');
  const title = row.getText('Title');
  const year = row.getInteger('Year');
  if (titleType === 'tvepisode') {
    return {
      type: 'series',
      is_episode: true,
      title,
      year,
      alternative_titles: listSeriesTitles(title),
      ids: { imdb: imdbId },
    };
  }
  const isSeries = SERIES_TYPE.test(titleType);
  return {
    type: isSeries ? 'series' : 'film',
    is_type_uncertain: !isSeries && !FILM_TYPE.test(titleType),
    title,
    year,
    alternative_titles: [row.getText('Original Title')],
    ids: { imdb: imdbId },
  };
}

function readTitleRow(row: TableRow, collector: ItemCollector): ImportItem {
  const urlId = /\/title\/(tt\d+)/.exec(row.getText('URL'))?.[1] ?? '';
  const imdbId = row.getText('Const').toLowerCase() || urlId;
  if (!importedImdbIdSchema.safeParse(imdbId).success) {
    throw row.createValueError('Const', 'an IMDb title id such as tt0073195');
  }
  const identity = readIdentity(row, imdbId);
  const rating = readRating(row, 'Your Rating', 10) ?? readRating(row, 'You rated', 10);
  // The day of rating is not the day of viewing, which stays unknown.
  const ratedOn = row.getDate('Date Rated');
  const addedOn = getEarlierDate(row.getDate('Created'), ratedOn);

  const item = collector.ensureItem(imdbId, identity);
  item.rating ??= rating;
  item.private_notes ??= row.getMultilineText('Description') || null;
  lowerAddedDate(item, addedOn);
  // Without the rating column, Date Rated still shows that the title was seen.
  if (rating === null && ratedOn === null) {
    raiseStatus(item, 'watchlist');
  } else if (item.is_episode) {
    raiseStatus(item, 'in_progress');
    item.episodes = [{ season: null, episode: null, imdb_id: imdbId, watched_on: null }];
  } else {
    raiseStatus(item, item.type === 'series' ? 'paused' : 'done');
  }
  return item;
}

export const imdbSource: TableSource = {
  name: 'imdb',
  signatures: [
    ['Const', 'Title'],
    ['Const', 'Your Rating'],
    ['Const', 'Title Type'],
    ['URL', 'Title Type'],
  ],
  async readTables(tables, collector) {
    for (const table of tables) {
      collector.warnIfColumnMissing(
        table,
        'Title Type',
        'rated series come in paused, and single episodes are not marked as watched',
      );
      await collector.readTable(table, (row) => readTitleRow(row, collector));
    }
  },
};
