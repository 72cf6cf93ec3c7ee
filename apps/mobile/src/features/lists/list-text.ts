import type { List } from '@tracker/core/library';
import { formatCount, joinDetails } from '../../ui/index.ts';

/** "6 titles · Shared". */
export function describeList(list: List, titleCount: number): string {
  return joinDetails([formatCount(titleCount, 'title'), list.is_shared ? 'Shared' : 'Private']);
}
