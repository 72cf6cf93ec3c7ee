import type { LocalDate } from '../common/index.ts';
import type { Status } from '../library/index.ts';

const STATUS_RANKS: Record<Status, number> = {
  watchlist: 1,
  paused: 2,
  in_progress: 3,
  dropped: 4,
  done: 5,
};

/** Where rows or imports disagree the further status wins, so their order does not matter. */
export function isFurtherStatus(status: Status, otherStatus: Status | null): boolean {
  return otherStatus === null || STATUS_RANKS[status] > STATUS_RANKS[otherStatus];
}

/** A known date wins over an unknown one. */
export function getEarlierDate(left: LocalDate | null, right: LocalDate | null): LocalDate | null {
  if (left === null || right === null) return left ?? right;
  return left <= right ? left : right;
}
