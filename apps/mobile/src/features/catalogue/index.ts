export { deleteCatalogueCache } from './device-cache.ts';
export {
  useFetchTitleDetails,
  useOffers,
  useSeason,
  useStreamingServices,
  useTitleDetails,
} from './queries.ts';
export { SearchScreen } from './SearchScreen.tsx';
export { ServiceLogo } from './ServiceLogo.tsx';
export { StreamingServicesScreen } from './StreamingServicesScreen.tsx';
export { WhereToWatch } from './WhereToWatch.tsx';
