import {
  getOffersRoute,
  getSeasonRoute,
  getTitleDetailsRoute,
  listCatalogueUpcomingRoute,
  listCataloguePopularRoute,
  listStreamingServicesRoute,
  searchTitlesRoute,
} from '@tracker/core/catalogue';
import { SAMPLE_KEYS } from '../../../../../dev/sample-catalogue/index.ts';
import { ANY_MEMBER, defineAccessRow } from '../access-row.ts';
import { SHARED_TITLE_KEY } from '../scenario.ts';

const statuses = ANY_MEMBER;
const params = { type: 'film', id: SHARED_TITLE_KEY } as const;

export const rows = [
  defineAccessRow({
    route: searchTitlesRoute,
    statuses,
    getInput: () => ({ query: { query: 'Dune' } }),
  }),
  defineAccessRow({ route: getTitleDetailsRoute, statuses, getInput: () => ({ params }) }),
  defineAccessRow({ route: getOffersRoute, statuses, getInput: () => ({ params, query: {} }) }),
  defineAccessRow({
    route: getSeasonRoute,
    statuses,
    getInput: () => ({ params: { id: SAMPLE_KEYS.twoSeasonSeries, n: 1 } }),
  }),
  defineAccessRow({ route: listCatalogueUpcomingRoute, statuses }),
  defineAccessRow({ route: listStreamingServicesRoute, statuses }),
  defineAccessRow({
    route: listCataloguePopularRoute,
    statuses,
    getInput: () => ({ query: { type: 'film' as const } }),
  }),
];
