export { createRecommendationsFeature } from './feature.ts';
export { findRecommendedTitleKeys } from './inbox.ts';
export { sendRecommendation } from './send-recommendation.ts';
