import type { LibraryEntry } from '@tracker/core/library';
import { getPageCount } from '@tracker/core/reading';
import { formatNumber } from '../../ui/index.ts';

/** In the unit that the member entered: "Page 120 of 443", "Page 120" or "27% read". */
export function describeReadingProgress(entry: LibraryEntry): string {
  const progress = entry.record.reading_progress?.value;
  if (!progress) return 'Just started';
  if (progress.unit === 'percent') return `${progress.amount}% read`;
  const pageCount = getPageCount(entry);
  const page = `Page ${formatNumber(progress.amount)}`;
  return pageCount === null ? page : `${page} of ${formatNumber(pageCount)}`;
}
