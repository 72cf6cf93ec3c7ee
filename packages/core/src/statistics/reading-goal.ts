import { countDaysBetween, type LocalDate } from '../common/index.ts';
import type { MemberActionContext, MemberRecord } from '../library/index.ts';
import type { Patch } from '../sync/index.ts';

export function getReadingGoal(memberRecord: MemberRecord, year: number): number | null {
  return memberRecord.reading_goals?.[year]?.value ?? null;
}

/** A `bookCount` of null removes the goal. */
export function setReadingGoal(
  { stamp }: MemberActionContext,
  year: number,
  bookCount: number | null,
): Patch {
  return { member: { reading_goals: { [year]: { value: bookCount, stamp } } } };
}

/** How many books an even pace towards this year's `goal` has finished by the end of `today`. */
export function getExpectedBookCount(goal: number, today: LocalDate): number {
  const year = today.slice(0, 4);
  const elapsedDayCount = countDaysBetween(`${year}-01-01`, today) + 1;
  const yearDayCount = countDaysBetween(`${year}-01-01`, `${year}-12-31`) + 1;
  return Math.floor((goal * elapsedDayCount) / yearDayCount);
}
