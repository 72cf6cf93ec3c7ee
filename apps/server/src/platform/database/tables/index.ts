import type { AccountTables } from './account.ts';
import type { CatalogueTables } from './catalogue.ts';
import type { LibraryTables } from './library.ts';
import type { MediaServerTables } from './media-servers.ts';
import type { PlatformTables } from './platform.ts';

export type Tables = PlatformTables &
  AccountTables &
  CatalogueTables &
  LibraryTables &
  MediaServerTables;
