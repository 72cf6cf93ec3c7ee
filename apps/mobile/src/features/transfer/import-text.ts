import { IMPORT_SOURCE_LABELS, type ImportRecord, type ImportSource } from '@tracker/core/transfer';
import { sum } from 'es-toolkit';
import { formatCount, formatNumber, joinDetails, type IconName } from '../../ui/index.ts';

export const SOURCE_ICONS: Record<ImportSource, IconName> = {
  letterboxd: 'clapperboard',
  imdb: 'clapperboard',
  trakt: 'tv',
  tvtime: 'tv',
  goodreads: 'book-open',
  storygraph: 'book-open',
  movie_book_tracker: 'library-big',
  plex: 'server',
  jellyfin: 'server',
};

export function getImportName({ server_name, source }: ImportRecord): string {
  return server_name ?? IMPORT_SOURCE_LABELS[source];
}

export function getProgress({ item_counts }: ImportRecord): { label: string; percent: number } {
  const totalCount = sum(Object.values(item_counts));
  const doneCount = totalCount - item_counts.pending;
  return {
    label: `${formatNumber(doneCount)} of ${formatCount(totalCount, 'title')}`,
    percent: totalCount === 0 ? 0 : (100 * doneCount) / totalCount,
  };
}

export function describeImport(record: ImportRecord): string {
  if (record.state !== 'complete') return `Matching ${getProgress(record).label}`;
  const { imported, needs_review } = record.item_counts;
  return joinDetails([
    imported > 0 ? `${formatCount(imported, 'title')} imported` : 'Nothing new',
    needs_review > 0 && `${formatNumber(needs_review)} to review`,
  ]);
}
