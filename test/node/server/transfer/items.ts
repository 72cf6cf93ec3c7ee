import { createImportItem, type ImportItem } from '@tracker/core/transfer';

export function createFilmItem(title: string, year: number | null, fields?: Partial<ImportItem>) {
  return createImportItem({ type: 'film', title, year, status: 'done', ...fields });
}

export const DUNE = createFilmItem('Dune', 2021, {
  rating: 8,
  viewings: [{ viewed_on: '2021-10-01', rating: null, note: null }],
});

/** The sample catalogue has two films of this name. */
export const AMBIGUOUS_DUNE = createFilmItem('Dune', null, { rating: 6 });

export const SERIES = createImportItem({
  type: 'series',
  title: 'Shadow and Bone',
  ids: { tmdb: 85720 },
  status: 'in_progress',
  episodes: [{ season: 1, episode: 1, watched_on: '2021-05-01' }],
});
