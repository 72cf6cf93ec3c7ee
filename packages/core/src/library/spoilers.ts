import type { Patch } from '../sync/index.ts';
import type { MemberActionContext } from './action.ts';
import type { MemberRecord } from './member-record.ts';

/** Whether the names of unmarked episodes are hidden. */
export function areSpoilersHidden(memberRecord: MemberRecord): boolean {
  return memberRecord.hides_spoilers?.value ?? false;
}

export function setSpoilersHidden({ stamp }: MemberActionContext, areHidden: boolean): Patch {
  return { member: { hides_spoilers: { value: areHidden, stamp } } };
}
