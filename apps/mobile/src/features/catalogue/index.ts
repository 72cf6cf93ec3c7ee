export { deleteCatalogueCache } from './device-cache.ts';
export {
  useFetchTitleDetails,
  useRegionalDates,
  useSeason,
  useTitleDetails,
  useTitleSearch,
} from './queries.ts';
export { SEARCH_DEBOUNCE_MS, SearchScreen } from './SearchScreen.tsx';
export { StreamingServicesScreen } from './StreamingServicesScreen.tsx';
export { WhereToWatch } from './WhereToWatch.tsx';
