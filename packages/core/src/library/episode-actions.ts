import type { Patch } from '../sync/index.ts';
import { createEntryPatch, createTitlePatch, type TitleActionContext } from './action.ts';
import type { CellMap } from './cell.ts';
import {
  compareEpisodes,
  createEpisodeKey,
  SPECIALS_SEASON,
  type EpisodeNumber,
} from './episode.ts';
import { isEpisodeMarked, listAiredEpisodes, listAiredRegularEpisodes } from './series-progress.ts';

/** Cells for the unmarked ones among `episodes`. Marked episodes keep their watch date. */
function createMarks(context: TitleActionContext, episodes: EpisodeNumber[]): CellMap<string> {
  const { record, today, stamp } = context;
  return Object.fromEntries(
    episodes
      .filter((episode) => !isEpisodeMarked(record, episode))
      .map(({ season, episode }) => [createEpisodeKey(season, episode), { value: today, stamp }]),
  );
}

/** Also ends a choice of Watchlist, paused or dropped, so that the status follows the marks. */
function markRegularEpisodes(context: TitleActionContext, episodes: EpisodeNumber[]): Patch {
  return createEntryPatch(context, {
    status: { value: { choice: 'in_progress', finished_at: null }, stamp: context.stamp },
    marks: createMarks(context, episodes),
  });
}

/** Specials never count, so marking only specials leaves the status unchanged. */
function markEpisodes(context: TitleActionContext, episodes: EpisodeNumber[]): Patch {
  return episodes.some(({ season }) => season !== SPECIALS_SEASON)
    ? markRegularEpisodes(context, episodes)
    : createEntryPatch(context, { marks: createMarks(context, episodes) });
}

function listAiredEpisodesOfSeason(context: TitleActionContext, season: number): EpisodeNumber[] {
  const seasons = context.title.schedule.filter((candidate) => candidate.season === season);
  return listAiredEpisodes(seasons, context.today);
}

export function markEpisode(context: TitleActionContext, episode: EpisodeNumber): Patch {
  return markEpisodes(context, [episode]);
}

export function unmarkEpisode(
  context: TitleActionContext,
  { season, episode }: EpisodeNumber,
): Patch {
  return createTitlePatch(context, {
    marks: { [createEpisodeKey(season, episode)]: { value: null, stamp: context.stamp } },
  });
}

export function markSeason(context: TitleActionContext, season: number): Patch {
  return markEpisodes(context, listAiredEpisodesOfSeason(context, season));
}

/** Covers earlier regular seasons. On a special it covers earlier specials only. */
export function markEpisodesUpTo(context: TitleActionContext, lastEpisode: EpisodeNumber): Patch {
  const candidates =
    lastEpisode.season === SPECIALS_SEASON
      ? listAiredEpisodesOfSeason(context, SPECIALS_SEASON)
      : listAiredRegularEpisodes(context.title.schedule, context.today);
  const episodes = candidates.filter((episode) => compareEpisodes(episode, lastEpisode) <= 0);
  return markEpisodes(context, episodes);
}

export function markAllAiredEpisodes(context: TitleActionContext): Patch {
  const episodes = listAiredRegularEpisodes(context.title.schedule, context.today);
  return markRegularEpisodes(context, episodes);
}
