// The stateful part of the backend stand-in: one account and its library.
import {
  checkHandleRoute,
  createSessionRoute,
  deleteSessionRoute,
  getAccountRoute,
  requestSignInCodeRoute,
  saveProfileRoute,
  updateProfileRoute,
  type Profile,
} from '@tracker/core/account';
import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import { ApiError, getLocalDate } from '@tracker/core/common';
import {
  mergeMemberRecords,
  mergeTitleRecords,
  type MemberRecord,
  type TitleAction,
  type TitleRecord,
} from '@tracker/core/library';
import {
  createEndCursor,
  createTitleActionContext,
  syncRoute,
  type Patch,
} from '@tracker/core/sync';
import { compact } from 'es-toolkit';
import { packPage } from '../../support/sync-pages.ts';
import { FIXED_HANDLERS } from './fixed-handlers.ts';
import { PROFILE, SESSION_TOKEN, SIGN_IN_CODE, START_TIME, TITLES } from './fixtures.ts';
import { addHandlers, handleRoute } from './network.ts';

function createAccountHandlers(initialProfile: Profile | null) {
  let profile = initialProfile;
  function saveProfile(fields: Partial<Profile>) {
    profile = { ...(profile ?? PROFILE), ...fields };
    return profile;
  }
  return [
    handleRoute(requestSignInCodeRoute, () => ({})),
    handleRoute(createSessionRoute, ({ body }) => {
      if (body.code !== SIGN_IN_CODE) throw new ApiError('invalid_input', 'Wrong code', 'code');
      return { token: SESSION_TOKEN, user_id: PROFILE.id, profile };
    }),
    handleRoute(deleteSessionRoute, () => ({})),
    handleRoute(getAccountRoute, () => ({ user_id: PROFILE.id, profile })),
    handleRoute(checkHandleRoute, () => ({ is_available: true })),
    handleRoute(saveProfileRoute, ({ body }) => saveProfile(body)),
    handleRoute(updateProfileRoute, ({ body }) => saveProfile(body)),
  ];
}

/** A null `profile` is an account that has not completed Profile Setup. */
export function startBackend(profile: Profile | null = PROFILE) {
  const library = { records: new Map<TitleKey, TitleRecord>(), memberRecord: {} as MemberRecord };
  let version = 0;

  function applyPatch({ title, member }: Patch) {
    if (title) {
      const record = library.records.get(title.title_key) ?? { title_key: title.title_key };
      library.records.set(title.title_key, mergeTitleRecords(record, title));
    }
    library.memberRecord = mergeMemberRecords(library.memberRecord, member ?? {});
    version += 1;
  }

  const syncHandler = handleRoute(syncRoute, ({ body: { cursor, patches } }) => {
    if (patches.includes(null)) throw new Error('The app sent an invalid patch');
    compact(patches).forEach(applyPatch);
    const hasChanges = cursor?.record_version !== version;
    const titles = TITLES.filter(({ id }) => library.records.has(id));
    return {
      cursor: createEndCursor({ version, token: '' }),
      is_restored: false,
      has_more: false,
      ...(hasChanges ? packPage([...library.records.values()], titles) : packPage([], [])),
      member_record: hasChanges ? library.memberRecord : null,
      refusals: [],
      inbox_version: 0,
      server_time: Date.now(),
    };
  });
  addHandlers(syncHandler, ...createAccountHandlers(profile), ...FIXED_HANDLERS);

  return {
    getRecord: (titleKey: TitleKey) => library.records.get(titleKey),
    /** Applies `actions` as taps on another device. */
    editTitle(title: TrackedTitle, ...actions: TitleAction[]) {
      const time = { now: START_TIME, today: getLocalDate(START_TIME, PROFILE.time_zone) };
      for (const action of actions) {
        applyPatch(action(createTitleActionContext(library, title, time)));
      }
    },
  };
}
