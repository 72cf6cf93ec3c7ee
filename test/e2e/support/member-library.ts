import {
  getSourceId,
  getTitleDetailsRoute,
  getTitleType,
  type TitleDetails,
  type TitleKey,
} from '@tracker/core/catalogue';
import type { TitleAction } from '@tracker/core/library';
import { editTitles } from '../../support/library.ts';
import type { Backend } from './backend.ts';

/** Fetches each title first, so the member's first sync already carries names and schedules. */
export async function createMemberWithLibrary(
  backend: Backend,
  edits: [TitleKey, ...TitleAction[]][],
) {
  const member = await backend.createMember();
  const resolvedEdits: [TitleDetails, ...TitleAction[]][] = [];
  for (const [titleKey, ...actions] of edits) {
    const params = { type: getTitleType(titleKey), id: getSourceId(titleKey) };
    resolvedEdits.push([await member.api.callRoute(getTitleDetailsRoute, { params }), ...actions]);
  }
  await editTitles(member, resolvedEdits);
  return member;
}
