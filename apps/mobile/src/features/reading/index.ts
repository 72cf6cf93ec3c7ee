export { CurrentlyReading } from './CurrentlyReading.tsx';
export { ReadingProgressCard } from './ReadingProgressCard.tsx';
