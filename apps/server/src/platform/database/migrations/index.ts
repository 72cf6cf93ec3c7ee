import type { Migration } from 'kysely';
import * as platform from './001-platform.ts';
import * as account from './002-account.ts';
import * as catalogue from './003-catalogue.ts';
import * as library from './004-library.ts';
import * as friends from './005-friends.ts';
import * as recommendations from './006-recommendations.ts';
import * as notifications from './007-notifications.ts';
import * as mediaServers from './008-media-servers.ts';
import * as discover from './009-discover.ts';
import * as transfer from './010-transfer.ts';
import * as calendar from './011-calendar.ts';
import * as undoneImports from './012-undone-imports.ts';
import * as undoneAdds from './013-undone-adds.ts';
import * as revokedTokens from './014-revoked-tokens.ts';

/** Applied in name order. A released migration never changes: add a new one. */
export const migrations: Record<string, Migration> = {
  '001-platform': platform,
  '002-account': account,
  '003-catalogue': catalogue,
  '004-library': library,
  '005-friends': friends,
  '006-recommendations': recommendations,
  '007-notifications': notifications,
  '008-media-servers': mediaServers,
  '009-discover': discover,
  '010-transfer': transfer,
  '011-calendar': calendar,
  '012-undone-imports': undoneImports,
  '013-undone-adds': undoneAdds,
  '014-revoked-tokens': revokedTokens,
};
