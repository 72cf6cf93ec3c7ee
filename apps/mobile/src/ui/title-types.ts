import type { TitleType } from '@tracker/core/catalogue';
import type { IconName } from './icon-set.ts';

/** Each type's colour is the theme colour of the same name. */
export const TITLE_TYPE_DISPLAY: Record<
  TitleType,
  { label: string; pluralLabel: string; icon: IconName }
> = {
  film: { label: 'Film', pluralLabel: 'Films', icon: 'clapperboard' },
  series: { label: 'Series', pluralLabel: 'Series', icon: 'tv' },
  book: { label: 'Book', pluralLabel: 'Books', icon: 'book-open' },
};
