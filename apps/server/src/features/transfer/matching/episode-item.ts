import type { TitleKey } from '@tracker/core/catalogue';
import { filterNamesakes, foldName, type ImportItem } from '@tracker/core/transfer';
import type { EpisodeReference } from '../../catalogue/index.ts';
import type { MatchCatalogue } from './match-result.ts';
import { searchCatalogue } from './name-search.ts';

/** The episodes of a series that are called `name`, in the seasons that aired in `year`. */
async function listNamedEpisodes(
  catalogue: MatchCatalogue,
  titleKey: TitleKey,
  name: string,
  year: number,
): Promise<EpisodeReference[]> {
  const series = await catalogue.getTitleDetails(titleKey, 'background');
  const references: EpisodeReference[] = [];
  for (const { season, episodes } of series?.schedule ?? []) {
    if (!episodes.some(([, airDate]) => airDate?.startsWith(`${year}-`))) continue;
    for (const episode of (await catalogue.getSeason(titleKey, season, 'background')) ?? []) {
      if (foldName(episode.name) === foldName(name))
        references.push({ title_key: titleKey, season, episode: episode.episode_number });
    }
  }
  return references;
}

/** `item.title` reads "Series: Episode", and `alternative_titles` holds its possible first parts. */
async function findEpisodeByName(
  catalogue: MatchCatalogue,
  item: ImportItem,
): Promise<EpisodeReference | null> {
  if (item.year === null) return null;
  const references: EpisodeReference[] = [];
  for (const seriesName of item.alternative_titles) {
    const episodeName = item.title.slice(seriesName.length + 1);
    const results = await searchCatalogue(catalogue, { query: seriesName, type: 'series' });
    for (const series of filterNamesakes(results, [seriesName]))
      references.push(...(await listNamedEpisodes(catalogue, series.id, episodeName, item.year)));
  }
  const [reference, otherReference] = references;
  return reference && !otherReference ? reference : null;
}

/** The series and numbers of an `is_episode` item: by its IMDb id, then by its name and year. */
export async function findEpisodeOfItem(
  catalogue: MatchCatalogue,
  item: ImportItem,
): Promise<EpisodeReference | null> {
  const { imdb } = item.ids;
  const reference = imdb
    ? await catalogue.findEpisode({ source: 'imdb', id: imdb }, 'background')
    : null;
  return reference ?? findEpisodeByName(catalogue, item);
}
