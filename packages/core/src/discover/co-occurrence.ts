import { sumBy } from 'es-toolkit';
import type { TitleKey } from '../catalogue/index.ts';

/** Titles further apart than this in a history do not co-occur, so the cost is linear in entries. */
export const CO_OCCURRENCE_WINDOW = 50;
/** A pair that fewer members back is noise, and could reveal one member's library. */
const MIN_PAIR_MEMBER_COUNT = 3;
const MAX_NEIGHBOUR_COUNT = 100;
/** Separates histories in `Timeline.titleIndexes`, and ends a chain of positions. */
const SENTINEL = -1;

export type Neighbour = [titleKey: TitleKey, weight: number];

export interface CoOccurrenceCounter {
  /** `titleKeys` are one member's liked titles, distinct and in time order. */
  addHistory(titleKeys: readonly TitleKey[]): void;
  /** Computes one title a step, so the caller can yield to the event loop. Heaviest first. */
  generateNeighbours(): Generator<[TitleKey, Neighbour[]]>;
}

/** All histories end to end, in 8 bytes an entry. Each title's positions form a linked list. */
interface Timeline {
  titleIndexes: Int32Array;
  previousPositions: Int32Array;
  lastPositionsByTitle: Int32Array;
  memberCountsByTitle: Int32Array;
}

function createTimeline(histories: Int32Array[], titleCount: number): Timeline {
  const length = sumBy(histories, (history) => history.length + 1);
  const titleIndexes = new Int32Array(length).fill(SENTINEL);
  const previousPositions = new Int32Array(length);
  const lastPositionsByTitle = new Int32Array(titleCount).fill(SENTINEL);
  const memberCountsByTitle = new Int32Array(titleCount);
  let position = 0;
  for (const history of histories) {
    for (const titleIndex of history) {
      titleIndexes[position] = titleIndex;
      previousPositions[position] = lastPositionsByTitle[titleIndex] ?? SENTINEL;
      lastPositionsByTitle[titleIndex] = position;
      memberCountsByTitle[titleIndex] = (memberCountsByTitle[titleIndex] ?? 0) + 1;
      position += 1;
    }
    position += 1;
  }
  return { titleIndexes, previousPositions, lastPositionsByTitle, memberCountsByTitle };
}

/** Calls `visitTitle` once for each member and each title within the window of `titleIndex`. */
function visitNearbyTitles(
  { titleIndexes, previousPositions, lastPositionsByTitle }: Timeline,
  titleIndex: number,
  visitTitle: (otherIndex: number) => void,
): void {
  let position = lastPositionsByTitle[titleIndex] ?? SENTINEL;
  while (position !== SENTINEL) {
    for (const direction of [-1, 1]) {
      for (let distance = 1; distance <= CO_OCCURRENCE_WINDOW; distance += 1) {
        const otherIndex = titleIndexes[position + direction * distance] ?? SENTINEL;
        if (otherIndex === SENTINEL) break;
        visitTitle(otherIndex);
      }
    }
    position = previousPositions[position] ?? SENTINEL;
  }
}

/** `pairCounts` is a buffer that all calls share. It holds zeros before and after each one. */
function computeNeighbours(
  timeline: Timeline,
  titleKeys: TitleKey[],
  titleIndex: number,
  pairCounts: Int32Array,
): Neighbour[] {
  const getMemberCount = (index: number): number => timeline.memberCountsByTitle[index] ?? 0;
  if (getMemberCount(titleIndex) < MIN_PAIR_MEMBER_COUNT) return [];

  const nearbyIndexes: number[] = [];
  visitNearbyTitles(timeline, titleIndex, (otherIndex) => {
    const pairCount = pairCounts[otherIndex] ?? 0;
    if (pairCount === 0) nearbyIndexes.push(otherIndex);
    pairCounts[otherIndex] = pairCount + 1;
  });

  const neighbours: Neighbour[] = [];
  for (const otherIndex of nearbyIndexes) {
    const pairCount = pairCounts[otherIndex] ?? 0;
    const otherKey = titleKeys[otherIndex];
    pairCounts[otherIndex] = 0;
    if (pairCount < MIN_PAIR_MEMBER_COUNT || otherKey === undefined) continue;
    const weight = pairCount / Math.sqrt(getMemberCount(titleIndex) * getMemberCount(otherIndex));
    neighbours.push([otherKey, weight]);
  }
  return neighbours.sort((first, second) => second[1] - first[1]).slice(0, MAX_NEIGHBOUR_COUNT);
}

export function createCoOccurrenceCounter(): CoOccurrenceCounter {
  const indexesByKey = new Map<TitleKey, number>();
  const histories: Int32Array[] = [];

  function internTitleKey(titleKey: TitleKey): number {
    const titleIndex = indexesByKey.get(titleKey) ?? indexesByKey.size;
    indexesByKey.set(titleKey, titleIndex);
    return titleIndex;
  }

  return {
    addHistory(titleKeys) {
      histories.push(Int32Array.from(titleKeys, internTitleKey));
    },
    *generateNeighbours() {
      const titleKeys = [...indexesByKey.keys()];
      const timeline = createTimeline(histories, titleKeys.length);
      const pairCounts = new Int32Array(titleKeys.length);
      for (const [titleIndex, titleKey] of titleKeys.entries()) {
        yield [titleKey, computeNeighbours(timeline, titleKeys, titleIndex, pairCounts)];
      }
    },
  };
}
