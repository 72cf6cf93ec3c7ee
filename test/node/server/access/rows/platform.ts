import { checkHealthRoute } from '@tracker/core/common';
import { ANYONE, defineAccessRow } from '../access-row.ts';

export const rows = [defineAccessRow({ route: checkHealthRoute, statuses: ANYONE })];
