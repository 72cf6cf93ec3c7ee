import type { TitleType } from '@tracker/core/catalogue';
import { addToTopTen, setComment } from '@tracker/core/library';
import type { DemoProfile } from './context.ts';
import { createRatingEvents, createStatusEvent, createWatchingEvents } from './events.ts';
import type { HistoryEvent } from './history.ts';

export type RecommendationRow = [
  type: TitleType,
  name: string,
  daysAgo: number,
  note: string | null,
];

interface SampleFriend {
  profile: DemoProfile;
  events: HistoryEvent[];
  sentToDemo: RecommendationRow[];
  receivedFromDemo: RecommendationRow[];
}

function createTopTenEvents(type: TitleType, names: string[]): HistoryEvent[] {
  return names.map((name) => ({ type, name, daysAgo: 0, action: addToTopTen }));
}

export const SAMPLE_REQUESTER: DemoProfile = {
  handle: 'sample_newcomer',
  display_name: 'Sample Newcomer',
  favourite_genres: ['Comedy'],
};

export const SAMPLE_FRIENDS: SampleFriend[] = [
  {
    profile: {
      handle: 'sample_film_fan',
      display_name: 'Sample Film Fan',
      favourite_genres: ['SF', 'Thriller', 'Crime'],
    },
    events: [
      ...createRatingEvents('film', [
        ['Dune', 300, 9, 'The sound design alone is worth the ticket.'],
        ['The Matrix', 210, 10],
        ['Arrival', 160, 9],
        ['Parasite', 120, 10],
        ['Heat', 80, 9],
        ['Inception', 44, 9],
        ['Joker', 30, 7],
        ['Whiplash', 9, 8],
        ['The Prestige', 4, 9],
        ['Memento', 0.2, 9, 'I wanted to start it again the moment it ended.'],
      ]),
      {
        type: 'film',
        name: 'The Prestige',
        daysAgo: 4,
        action: (context) =>
          setComment(context, {
            text: 'The very first shot gives the trick away.',
            is_spoiler: true,
          }),
      },
      createStatusEvent('film', 'The Godfather', 12, 'watchlist'),
      createStatusEvent('film', 'Her', 20, 'watchlist'),
      ...createTopTenEvents('film', [
        'The Matrix',
        'Parasite',
        'Heat',
        'Arrival',
        'The Prestige',
        'Inception',
      ]),
    ],
    sentToDemo: [
      ['film', 'Memento', 0.1, 'You liked Arrival, so try another story told out of order.'],
    ],
    receivedFromDemo: [['film', 'Whiplash', 15, 'Turn the volume up.']],
  },
  {
    profile: {
      handle: 'sample_series_fan',
      display_name: 'Sample Series Fan',
      favourite_genres: ['Drama', 'Crime', 'Animation'],
    },
    events: [
      ...createWatchingEvents([
        ['Chernobyl', 5, 95, 90],
        ["The Queen's Gambit", 7, 42, 36],
        ['The Last of Us', 6, 10, 1],
        ['The Bear', 3, 3, 3],
      ]),
      ...createRatingEvents('series', [
        ['Chernobyl', 90, 10, 'Five hours, and not a minute to spare.'],
        ["The Queen's Gambit", 36, 8],
        ['The Last of Us', 1, 9],
      ]),
      ...createRatingEvents('film', [
        ['Dune', 250, 7],
        ["Howl's Moving Castle", 22, 9],
      ]),
      createStatusEvent('film', 'Princess Mononoke', 21, 'watchlist'),
      ...createTopTenEvents('series', ['Chernobyl', 'The Last of Us', "The Queen's Gambit"]),
    ],
    sentToDemo: [['series', 'The Last of Us', 2, 'Stay for the third episode.']],
    receivedFromDemo: [['series', 'The Bear', 6, null]],
  },
  {
    profile: {
      handle: 'sample_reader',
      display_name: 'Sample Reader',
      favourite_genres: ['SF', 'Mystery', 'History'],
    },
    events: [
      ...createRatingEvents('book', [
        ['Dune', 400, 8],
        ['Rebecca', 190, 10],
        ['The Book Thief', 70, 9],
        ['Foundation', 33, 7],
        ['Fahrenheit 451', 5, 9, 'Read in two evenings, and still on my mind.'],
      ]),
      createStatusEvent('book', 'Jane Eyre', 2, 'in_progress'),
      ...createTopTenEvents('book', ['Rebecca', 'The Book Thief', 'Fahrenheit 451', 'Dune']),
    ],
    sentToDemo: [['book', 'Fahrenheit 451', 4, 'A short read.']],
    receivedFromDemo: [],
  },
];
