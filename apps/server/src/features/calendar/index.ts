export { createCalendarFeature } from './feature.ts';
export { readFeedCreationTime } from './feed-tokens.ts';
export { readRegionalDates } from './regional-dates.ts';
