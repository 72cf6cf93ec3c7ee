import {
  getOffersRoute,
  getSeasonRoute,
  getTitleDetailsRoute,
  getTitleKeyFromPath,
  listCataloguePopularRoute,
  listCatalogueUpcomingRoute,
  listStreamingServicesRoute,
  searchTitlesRoute,
  TITLE_TYPES,
  type SearchType,
  type TitleType,
} from '@tracker/core/catalogue';
import { ApiError, getLocalDate } from '@tracker/core/common';
import type { Router, Session } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Catalogue } from './catalogue.ts';
import { getPopularResults, getSearchResults, limitUncachedSearch } from './search.ts';

// For an account that has no profile yet.
const DEFAULT_REGION = 'US';
const DEFAULT_TIME_ZONE = 'UTC';

function resolveRegion(requestedRegion: string | undefined, session: Session): string {
  return requestedRegion ?? session.member?.region ?? DEFAULT_REGION;
}

function listTypes(type: SearchType): readonly TitleType[] {
  return type === 'all' ? TITLE_TYPES : [type];
}

export function registerCatalogueRoutes(
  router: Router,
  platform: Platform,
  catalogue: Catalogue,
): void {
  router.addRoute(searchTitlesRoute, async ({ query: { query, type }, session }) => {
    const types = listTypes(type);
    await limitUncachedSearch(platform, session.userId, query, types);
    return getSearchResults(catalogue, query, types);
  });

  router.addRoute(listCataloguePopularRoute, ({ query }) =>
    getPopularResults(catalogue, listTypes(query.type)),
  );

  router.addRoute(getTitleDetailsRoute, async ({ params }) => {
    const titleKey = getTitleKeyFromPath(params.type, params.id);
    const details = await catalogue.getTitleDetails(titleKey, 'live');
    if (!details) throw new ApiError('not_found', 'This title is not in the catalogue');
    return details;
  });

  router.addRoute(getSeasonRoute, async ({ params }) => {
    const titleKey = getTitleKeyFromPath('series', params.id);
    const episodes = await catalogue.getSeason(titleKey, params.n, 'live');
    if (!episodes) throw new ApiError('not_found', 'This season is not in the catalogue');
    return { episodes };
  });

  router.addRoute(getOffersRoute, ({ params, query, session }) => {
    const titleKey = getTitleKeyFromPath(params.type, params.id);
    return catalogue.getOffers(titleKey, resolveRegion(query.region, session), 'live');
  });

  router.addRoute(listCatalogueUpcomingRoute, async ({ query, session }) => {
    const request = {
      genres: query.genres,
      region: resolveRegion(query.region, session),
      today: getLocalDate(platform.getNow(), session.member?.timeZone ?? DEFAULT_TIME_ZONE),
    };
    return { results: await catalogue.listUpcomingTitles(request, 'live') };
  });

  router.addRoute(listStreamingServicesRoute, async ({ query, session }) => {
    const region = resolveRegion(query.region, session);
    return { services: await catalogue.listStreamingServices(region, 'live') };
  });
}
