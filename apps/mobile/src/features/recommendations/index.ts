export { useUnseenRecommendationCount } from './queries.ts';
export { RecommendAction } from './RecommendAction.tsx';
export { RecommendationInbox } from './RecommendationInbox.tsx';
export { RecommendedBy } from './RecommendedBy.tsx';
export { SentRecommendations } from './SentRecommendations.tsx';
