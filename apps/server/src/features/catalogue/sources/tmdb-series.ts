import type { EpisodeDetails, TitleDetails } from '@tracker/core/catalogue';
import { chunk, difference, range, uniq } from 'es-toolkit';
import type { RequestPriority } from '../provider.ts';
import type { SourceClient } from './source-client.ts';
import {
  convertSeriesDetails,
  seasonReplySchema,
  seriesReplySchema,
  type Season,
  type SeriesReply,
} from './tmdb-title-replies.ts';

/** TMDB's limit on append_to_response. */
const MAX_APPENDED_PARTS = 20;
/** Requested with the external ids, before the real seasons are known. TMDB omits absent ones. */
const FIRST_SEASON_NUMBERS = range(MAX_APPENDED_PARTS - 1);

function getSeasonPart(season: number): string {
  return `season/${season}`;
}

export function fetchSeason(
  client: SourceClient,
  seriesId: string,
  season: number,
  priority: RequestPriority,
): Promise<EpisodeDetails[] | null> {
  const path = `/tv/${seriesId}/${getSeasonPart(season)}`;
  return client.findRecord({ path, replySchema: seasonReplySchema, priority });
}

/** One request for seasons 0 to 18, and one more for each further 20. Null for an adult series. */
export async function fetchSeriesDetails(
  client: SourceClient,
  seriesId: string,
  priority: RequestPriority,
): Promise<TitleDetails | null> {
  const fetchSeries = (parts: string[]): Promise<SeriesReply | null> =>
    client.findRecord({
      path: `/tv/${seriesId}`,
      query: { append_to_response: parts.join(',') },
      replySchema: seriesReplySchema,
      priority,
    });

  const series = await fetchSeries(['external_ids', ...FIRST_SEASON_NUMBERS.map(getSeasonPart)]);
  if (!series || series.adult) return null;

  const seasonNumbers = uniq(series.seasons.map((season) => season.season_number));
  const laterParts = difference(seasonNumbers, FIRST_SEASON_NUMBERS).map(getSeasonPart);
  const appendedParts: Record<string, unknown> = { ...series };
  for (const parts of chunk(laterParts, MAX_APPENDED_PARTS)) {
    Object.assign(appendedParts, await fetchSeries(parts));
  }

  const seasons: Season[] = [];
  for (const season of seasonNumbers) {
    // A gap in the schedule would change members' progress, so an omitted season is fetched alone.
    const episodes =
      seasonReplySchema.safeParse(appendedParts[getSeasonPart(season)]).data ??
      (await fetchSeason(client, seriesId, season, priority));
    if (episodes) seasons.push({ season, episodes });
  }
  return convertSeriesDetails(series, seasons);
}
