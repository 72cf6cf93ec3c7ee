export { StatisticsRow } from './StatisticsRow.tsx';
export { StatisticsScreen } from './StatisticsScreen.tsx';
