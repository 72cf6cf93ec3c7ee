import { listSharedListsRoute, listSharedListTitlesRoute } from '@tracker/core/lists';
import type { Feature, Platform } from '../../platform/platform.ts';
import { listSharedLists, listSharedListTitles } from './shared-lists.ts';

/** Serves friends' lists. A member's own lists travel through sync. */
export function createListsFeature({ db }: Platform): Feature {
  return {
    registerRoutes(router) {
      router.addRoute(listSharedListsRoute, async ({ member, params }) => ({
        lists: await listSharedLists(db, member.id, params.member_id),
      }));
      router.addRoute(listSharedListTitlesRoute, ({ member, params, query }) =>
        listSharedListTitles(db, member.id, {
          friendId: params.member_id,
          listId: params.list_id,
          offset: query.cursor ?? 0,
        }),
      );
    },
    jobHandlers: [],
  };
}
