import type { TitleRecord } from '@tracker/core/library';
import { pullLibrary } from '../support/library.ts';
import type { TestMember } from '../support/members.ts';

/** One id per rating and episode mark. No cell is written twice, so no write hides another's loss. */
export function listWriteIds({ title_key, rating, marks }: TitleRecord): string[] {
  return Object.entries({ ...marks, ...(rating && { rating }) }).map(
    ([cellName, { value }]) => `${title_key} ${cellName} ${value}`,
  );
}

/** The writes that a newly installed app receives. */
export async function readStoredWriteIds(member: TestMember): Promise<string[]> {
  const { records } = await pullLibrary(member);
  return [...records.values()].flatMap(listWriteIds);
}
