import type { TitleType } from '@tracker/core/catalogue';
import { createTitlePatch, type List } from '@tracker/core/library';
import { saveList } from '@tracker/core/lists';
import type { DemoSeed } from './context.ts';
import { replayHistory, type HistoryEvent } from './history.ts';

interface DemoList extends List {
  id: string;
  titles: [type: TitleType, name: string][];
}

export const SHARED_LIST_ID = '00000000-0000-4000-8000-000000000001';

const LISTS: DemoList[] = [
  {
    id: SHARED_LIST_ID,
    name: 'Science fiction to start with',
    is_shared: true,
    titles: [
      ['film', 'Arrival'],
      ['book', 'The Left Hand of Darkness'],
      ['film', 'Ex Machina'],
      ['series', 'Stranger Things'],
      ['book', 'Dune'],
      ['film', 'Blade Runner 2049'],
    ],
  },
  {
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Rainy Sundays',
    is_shared: false,
    titles: [
      ['film', 'My Neighbor Totoro'],
      ['film', 'Knives Out'],
      ['film', 'Before Sunrise'],
      ['book', 'The Hobbit'],
      ['film', 'The Grand Budapest Hotel'],
    ],
  },
];

function createListEvents({ id, titles, ...list }: DemoList): HistoryEvent[] {
  return titles.map(([type, name], index) => ({
    type,
    name,
    daysAgo: 30,
    action(context) {
      const { stamp } = context;
      return {
        ...createTitlePatch(context, { list_positions: { [id]: { value: index + 1, stamp } } }),
        ...saveList(context, id, list),
      };
    },
  }));
}

export const listsSeed: DemoSeed = {
  name: 'lists',
  run: (context, demo) => replayHistory(context, demo, LISTS.flatMap(createListEvents)),
};
