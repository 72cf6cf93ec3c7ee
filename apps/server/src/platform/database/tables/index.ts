import type { AccountTables } from './account.ts';
import type { CalendarTables } from './calendar.ts';
import type { CatalogueTables } from './catalogue.ts';
import type { DiscoverTables } from './discover.ts';
import type { FriendsTables } from './friends.ts';
import type { LibraryTables } from './library.ts';
import type { MediaServerTables } from './media-servers.ts';
import type { NotificationsTables } from './notifications.ts';
import type { PlatformTables } from './platform.ts';
import type { RecommendationsTables } from './recommendations.ts';
import type { TransferTables } from './transfer.ts';

export type Tables = PlatformTables &
  AccountTables &
  CatalogueTables &
  LibraryTables &
  FriendsTables &
  RecommendationsTables &
  NotificationsTables &
  DiscoverTables &
  MediaServerTables &
  TransferTables &
  CalendarTables;
