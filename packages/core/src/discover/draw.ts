import { range, sumBy } from 'es-toolkit';
import type { Candidate } from './pool.ts';

const REEL_SIZE = 10;

/** Picks in proportion to weight. `randomValue` is uniform in [0, 1). */
export function drawCandidate(candidates: readonly Candidate[], randomValue: number): Candidate {
  const threshold = randomValue * sumBy(candidates, ({ weight }) => weight);
  let cumulativeWeight = 0;
  for (const candidate of candidates) {
    cumulativeWeight += candidate.weight;
    if (cumulativeWeight > threshold) return candidate;
  }
  throw new RangeError('candidates must have a positive total weight, and randomValue be below 1');
}

/** The posters to show: evenly spaced in `candidates`, so each source of the pool appears. */
export function sampleReel(candidates: readonly Candidate[]): Candidate[] {
  const size = Math.min(REEL_SIZE, candidates.length);
  return range(size).flatMap(
    (index) => candidates[Math.floor((index * candidates.length) / size)] ?? [],
  );
}
