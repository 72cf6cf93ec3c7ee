import { createTitleKey, getTitleType, type TitleKey } from '@tracker/core/catalogue';
import type { ImportItem } from '@tracker/core/transfer';
import type { ExternalTitleId } from '../../catalogue/index.ts';
import { findEpisodeOfItem } from './episode-item.ts';
import { renumberEpisodes } from './episode-numbers.ts';
import type { MatchCatalogue, MatchedTitle, MatchResult } from './match-result.ts';
import { searchByName } from './name-search.ts';

const MAX_CANDIDATE_COUNT = 6;
const UNKNOWN_EPISODE_REASON = 'The catalogue does not list this episode';

interface KnownTitle {
  /** The member's choice in the review, or the match of an earlier sync. */
  titleKey?: TitleKey | null;
  cachedTitle?: MatchedTitle;
}

function createUnscheduledTitle(titleKey: TitleKey): MatchedTitle {
  return { id: titleKey, type: getTitleType(titleKey), schedule: [] };
}

/** Only a series needs its details now. The library fetches the others after the write. */
async function loadListedTitle(
  catalogue: MatchCatalogue,
  titleKey: TitleKey,
): Promise<MatchedTitle | null> {
  if (getTitleType(titleKey) !== 'series') return createUnscheduledTitle(titleKey);
  return catalogue.getTitleDetails(titleKey, 'background');
}

function listExternalIds({ type, ids }: ImportItem): ExternalTitleId[] {
  if (type === 'book') return (ids.isbns ?? []).map((id) => ({ source: 'isbn', id }));
  const externalIds: ExternalTitleId[] = [];
  if (ids.imdb) externalIds.push({ source: 'imdb', id: ids.imdb });
  if (ids.tvdb && type === 'series') externalIds.push({ source: 'tvdb', id: String(ids.tvdb) });
  return externalIds;
}

async function findTitleById(
  catalogue: MatchCatalogue,
  item: ImportItem,
): Promise<MatchedTitle | null> {
  // Our own export is restored even during an outage, and keeps titles that the catalogue has lost.
  if (item.ids.title_key) return createUnscheduledTitle(item.ids.title_key);
  if (item.ids.tmdb && item.type !== 'book') {
    const titleKey = createTitleKey(item.type, item.ids.tmdb);
    const details = await catalogue.getTitleDetails(titleKey, 'background');
    if (details) return details;
  }
  for (const externalId of listExternalIds(item)) {
    const listedTitle = await catalogue.findTitle(externalId, 'background');
    if (listedTitle) return loadListedTitle(catalogue, listedTitle.id);
  }
  return null;
}

/** A namesake with another IMDb or TVDB id than the item's is another title. */
async function hasConflictingId(
  catalogue: MatchCatalogue,
  { ids }: ImportItem,
  titleKey: TitleKey,
): Promise<boolean> {
  if (!ids.imdb && !ids.tvdb) return false;
  const details = await catalogue.getTitleDetails(titleKey, 'background');
  const idPairs = [
    [ids.imdb, details?.imdb_id],
    [ids.tvdb, details?.tvdb_id],
  ];
  return idPairs.some(([itemId, titleId]) => itemId && titleId && itemId !== titleId);
}

/**
 * An IMDb row without a type was read as a rated film, which is done. A rated series is paused,
 * since done would mark all its episodes.
 */
function convertToSeriesItem(item: ImportItem): ImportItem {
  if (!item.is_type_uncertain || !item.ids.imdb) return item;
  return { ...item, type: 'series', status: item.status === 'done' ? 'paused' : item.status };
}

async function createMatch(
  catalogue: MatchCatalogue,
  item: ImportItem,
  title: MatchedTitle,
): Promise<MatchResult> {
  // A source that has TMDB's id of the series also uses TMDB's numbering.
  if (title.type !== 'series' || item.ids.tmdb) return { kind: 'matched', title, item };
  const episodes = await renumberEpisodes(catalogue, title, item.episodes);
  return { kind: 'matched', title, item: { ...convertToSeriesItem(item), episodes } };
}

async function matchEpisodeItem(catalogue: MatchCatalogue, item: ImportItem): Promise<MatchResult> {
  const reference = await findEpisodeOfItem(catalogue, item);
  const title = reference && (await loadListedTitle(catalogue, reference.title_key));
  // A review could name the series but not the episode, so it would mark nothing.
  if (!reference || !title) return { kind: 'skipped', reason: UNKNOWN_EPISODE_REASON };
  const { season, episode } = reference;
  const episodes = item.episodes.map((watched) => ({ ...watched, season, episode }));
  return { kind: 'matched', title, item: { ...item, episodes } };
}

/** Matches by id, then ISBN, then title with year or author. Rejects when the catalogue fails. */
export async function matchItem(
  catalogue: MatchCatalogue,
  item: ImportItem,
  known: KnownTitle = {},
): Promise<MatchResult> {
  if (item.is_episode) return matchEpisodeItem(catalogue, item);
  const titleWithId =
    known.cachedTitle ??
    (known.titleKey
      ? await catalogue.getTitleDetails(known.titleKey, 'background')
      : await findTitleById(catalogue, item));
  if (titleWithId) return createMatch(catalogue, item, titleWithId);

  const { titleKey, candidateKeys } = await searchByName(catalogue, item);
  if (titleKey && !(await hasConflictingId(catalogue, item, titleKey))) {
    const title = await loadListedTitle(catalogue, titleKey);
    if (title) return createMatch(catalogue, item, title);
  }
  return { kind: 'ambiguous', candidateKeys: candidateKeys.slice(0, MAX_CANDIDATE_COUNT) };
}
