import type { AccountTables } from './account.ts';
import type { CatalogueTables } from './catalogue.ts';
import type { PlatformTables } from './platform.ts';

export type Tables = PlatformTables & AccountTables & CatalogueTables;
