export {
  useFetchTitleDetails,
  useOffers,
  useSeason,
  useStreamingServices,
  useTitleDetails,
} from './queries.ts';
