import type { Totals } from '@tracker/core/statistics';
import type { ColorName } from '../../ui/index.ts';

export interface Measure {
  label: string;
  /** In the singular. */
  unit: string;
  color: ColorName;
  getValue: (totals: Totals) => number;
}

export const MEASURES = {
  films: { label: 'Films', unit: 'film', color: 'film', getValue: ({ films }) => films },
  episodes: {
    label: 'Episodes',
    unit: 'episode',
    color: 'series',
    getValue: ({ episodes }) => episodes,
  },
  books: { label: 'Books', unit: 'book', color: 'book', getValue: ({ books }) => books },
  hours: {
    label: 'Hours',
    unit: 'hour',
    color: 'accentGraphic',
    getValue: ({ minutes }) => Math.round(minutes / 60),
  },
  pages: { label: 'Pages', unit: 'page', color: 'book', getValue: ({ pages }) => pages },
} satisfies Record<string, Measure>;
