import { createEpisodeKey } from '@tracker/core/library';
import type { ImportEpisode } from '@tracker/core/transfer';
import { groupBy, memoize, sortBy } from 'es-toolkit';
import type { MatchCatalogue, MatchedTitle } from './match-result.ts';

type RegularEpisode = ImportEpisode & { season: number; episode: number };

/** Specials are numbered differently everywhere, and TV Time writes 0 for a number that it has lost. */
function isRegularEpisode(episode: ImportEpisode): episode is RegularEpisode {
  return Boolean(episode.season && episode.episode);
}

/**
 * Converts TVDB's numbering to the catalogue's, through the episodes' TVDB ids. A season costs one
 * look-up when both agree, and a few when it is shifted or split. An episode whose id the catalogue
 * lacks keeps its numbers, and one that belongs to another series there loses them.
 */
export async function renumberEpisodes(
  catalogue: MatchCatalogue,
  title: MatchedTitle,
  episodes: ImportEpisode[],
): Promise<ImportEpisode[]> {
  const scheduledKeys = new Set(
    title.schedule.flatMap(({ season, episodes }) =>
      episodes.map(([episode]) => createEpisodeKey(season, episode)),
    ),
  );

  /** Null when the episode's id is unknown. */
  const lookUpEpisode = memoize(async (watched: ImportEpisode): Promise<ImportEpisode | null> => {
    if (!watched.tvdb_id) return null;
    const externalId = { source: 'tvdb', id: String(watched.tvdb_id) } as const;
    const reference = await catalogue.findEpisode(externalId, 'background');
    if (!reference) return null;
    if (reference.title_key !== title.id) return { ...watched, season: null, episode: null };
    return { ...watched, season: reference.season, episode: reference.episode };
  });

  /** Null when the ends of `range` do not prove one numbering for all of it. */
  async function renumberByEnds(range: RegularEpisode[]): Promise<ImportEpisode[] | null> {
    const [first] = range;
    const last = range.at(-1);
    if (!first || !last) return range;
    const newLast = await lookUpEpisode(last);
    if (first === last) return [newLast ?? last];
    const keepsNumbers = newLast
      ? newLast.season === last.season && newLast.episode === last.episode
      : scheduledKeys.has(createEpisodeKey(last.season, last.episode));
    if (keepsNumbers) return range;

    const newFirst = await lookUpEpisode(first);
    if (!newFirst && !newLast) return range;
    if (!newFirst || !newLast || newFirst.season !== newLast.season) return null;
    if (newLast.season === null)
      return range.map((watched) => ({ ...watched, season: null, episode: null }));
    if (!isRegularEpisode(newFirst) || !isRegularEpisode(newLast)) return null;
    const offset = newLast.episode - last.episode;
    if (newFirst.episode - first.episode !== offset) return null;
    return range.map((watched) => ({
      ...watched,
      season: newLast.season,
      episode: watched.episode + offset,
    }));
  }

  /** Bisects `range`, a part of one season in ascending order. */
  async function renumberRange(range: RegularEpisode[]): Promise<ImportEpisode[]> {
    const middleIndex = Math.ceil(range.length / 2);
    return (
      (await renumberByEnds(range)) ?? [
        ...(await renumberRange(range.slice(0, middleIndex))),
        ...(await renumberRange(range.slice(middleIndex))),
      ]
    );
  }

  const renumberedEpisodes: ImportEpisode[] = [];
  const seasons = groupBy(episodes.filter(isRegularEpisode), ({ season }) => season);
  for (const seasonEpisodes of Object.values(seasons))
    renumberedEpisodes.push(...(await renumberRange(sortBy(seasonEpisodes, ['episode']))));
  for (const watched of episodes.filter((episode) => !isRegularEpisode(episode)))
    renumberedEpisodes.push((await lookUpEpisode(watched)) ?? watched);
  return renumberedEpisodes;
}
