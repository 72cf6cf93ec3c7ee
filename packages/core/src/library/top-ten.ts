import type { TitleKey } from '../catalogue/index.ts';
import type { Patch } from '../sync/index.ts';
import type { MemberActionContext, TitleActionContext } from './action.ts';
import { addToLibrary } from './entry-actions.ts';
import { TOP_TEN_SIZE, type MemberRecord } from './member-record.ts';

/** Hides titles that another device removed without having seen this Top 10. */
export function getTopTen(
  memberRecord: MemberRecord,
  isTitleInLibrary: (titleKey: TitleKey) => boolean,
): TitleKey[] {
  return (memberRecord.top_ten?.value ?? []).filter(isTitleInLibrary);
}

function setTopTen({ stamp }: MemberActionContext, titleKeys: TitleKey[]): Patch {
  return { member: { top_ten: { value: titleKeys, stamp } } };
}

/** Throws when the Top 10 is full: the caller asks which item to replace first. */
export function addToTopTen(context: TitleActionContext): Patch {
  const { title, topTen } = context;
  if (topTen.includes(title.id)) return {};
  if (topTen.length >= TOP_TEN_SIZE) {
    throw new RangeError(`Cannot add ${title.id}: topTen already holds ${TOP_TEN_SIZE} titles`);
  }
  return { ...addToLibrary(context), ...setTopTen(context, [...topTen, title.id]) };
}

export function replaceInTopTen(context: TitleActionContext, replacedKey: TitleKey): Patch {
  const { title, topTen } = context;
  if (topTen.includes(title.id)) return {};
  const titleKeys = topTen.map((titleKey) => (titleKey === replacedKey ? title.id : titleKey));
  return { ...addToLibrary(context), ...setTopTen(context, titleKeys) };
}

export function removeFromTopTen(context: MemberActionContext, removedKey: TitleKey): Patch {
  const titleKeys = context.topTen.filter((titleKey) => titleKey !== removedKey);
  return setTopTen(context, titleKeys);
}

export function moveInTopTen(
  context: MemberActionContext,
  movedKey: TitleKey,
  targetIndex: number,
): Patch {
  if (!context.topTen.includes(movedKey)) return {};
  const titleKeys = context.topTen.filter((titleKey) => titleKey !== movedKey);
  titleKeys.splice(Math.max(0, targetIndex), 0, movedKey);
  return setTopTen(context, titleKeys);
}
