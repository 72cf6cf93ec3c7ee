export { RouletteButton } from './home/RouletteButton.tsx';
export { useRefreshDiscover } from './home/queries.ts';
export { Suggestions } from './home/Suggestions.tsx';
export { UpcomingReleases } from './home/UpcomingReleases.tsx';
export { RouletteScreen } from './roulette/RouletteScreen.tsx';
