import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { ImportItem } from '@tracker/core/transfer';
import type { Catalogue } from '../../catalogue/index.ts';

/** The catalogue calls that matching makes, all at background priority. */
export type MatchCatalogue = Pick<
  Catalogue,
  'searchTitles' | 'findTitle' | 'findEpisode' | 'getTitleDetails' | 'getSeason'
>;

export type MatchedTitle = Pick<TrackedTitle, 'id' | 'type' | 'schedule'>;

export interface Match {
  title: MatchedTitle;
  /** With its episodes numbered as in the catalogue. */
  item: ImportItem;
}

export type MatchResult =
  | ({ kind: 'matched' } & Match)
  | { kind: 'ambiguous'; candidateKeys: TitleKey[] }
  | { kind: 'skipped'; reason: string };

export interface NameSearchResult {
  /** Null unless exactly one title fits. */
  titleKey: TitleKey | null;
  /** Most likely first. */
  candidateKeys: TitleKey[];
}
