import type { TitleType } from '@tracker/core/catalogue';
import { addToTopTen, setComment, setPrivacy } from '@tracker/core/library';
import type { DemoSeed } from './context.ts';
import { createRatingEvents, createStatusEvent, createWatchingEvents } from './events.ts';
import { replayHistory, type HistoryEvent } from './history.ts';

const FILM_EVENTS = createRatingEvents('film', [
  ['Dune', 720, 8, 'Half a story, but what a half. See it on the largest screen you can.'],
  ['Knives Out', 704, 8],
  ['Spirited Away', 688, 10, 'The train over the water gets me every time.'],
  ['The Martian', 661, 7],
  ['Blade Runner', 640, 8],
  ['Blade Runner 2049', 639, 9, 'Slow on purpose, and every frame could hang on a wall.'],
  ['Joker', 607, 5, 'A great performance in search of something to say.'],
  ['Amélie', 583, 9],
  ['Jaws', 552, 8],
  ['Barbie', 530, 7],
  ['Oppenheimer', 530, 8],
  ['Avatar', 498, 6],
  ['Arrival', 471, 10],
  ['Get Out', 440, 8],
  ['The Shining', 434, 7],
  ['The Grand Budapest Hotel', 402, 9],
  ['Die Hard', 380, 7],
  ['Parasite', 351, 10, 'Changes genre halfway through without missing a step.'],
  ['Interstellar', 333, 9],
  ['La La Land', 318, 7],
  ['Ex Machina', 290, 8],
  ['Bohemian Rhapsody', 266, 4, 'Watch the real concert instead.'],
  ['Mad Max: Fury Road', 241, 9],
  ['My Neighbor Totoro', 219, 9],
  ['1917', 188, 8],
  ['Top Gun: Maverick', 163, 7],
  ['Whiplash', 137, 9, 'More tense than most thrillers.'],
  ['The Truman Show', 110, 8],
  ['Alien', 72, 9],
  ['It', 69, 6],
  ['Fargo', 45, 8],
  ['Coco', 27, 8],
  ['The Wild Robot', 13, 8],
  ['Everything Everywhere All at Once', 6, 8, 'I did not expect to cry over two rocks.'],
  ['Dune: Part Two', 2, 9, 'Worth the wait. The worm ride shook the seats.'],
]);

const BOOK_EVENTS = createRatingEvents('book', [
  ['Dune', 676, 9, 'Give it a hundred pages and keep a finger in the glossary.'],
  ['And Then There Were None', 615, 8],
  ["The Hitchhiker's Guide to the Galaxy", 544, 8],
  ['1984', 486, 9],
  ['Rebecca', 420, 8],
  ['The Hobbit', 372, 8],
  ['The Left Hand of Darkness', 301, 10, 'The crossing of the ice is the best thing I have read.'],
  ['The Catcher in the Rye', 250, 5],
  ['Gone Girl', 176, 7],
  ['Never Let Me Go', 98, 9],
  ['Frankenstein', 58, 8],
  ['The Little Prince', 5, 8],
]);

const SERIES_EVENTS = [
  ...createWatchingEvents([
    ['Breaking Bad', 62, 710, 560],
    ['Chernobyl', 5, 512, 506],
    ['Lost', 31, 490, 425],
    ["The Queen's Gambit", 7, 384, 380],
    ['Westworld', 13, 340, 300],
    ['Arcane', 18, 275, 245],
    ['Sherlock', 12, 225, 150],
    ['Stranger Things', 20, 130, 16],
    ['The Lighthouse Shift', 9, 40, 8],
    ['The Bear', 11, 35, 3],
    ['Shōgun', 4, 9, 1],
  ]),
  createStatusEvent('series', 'Lost', 400, 'paused'),
  createStatusEvent('series', 'Westworld', 295, 'dropped'),
  ...createRatingEvents('series', [
    ['Breaking Bad', 560, 10, 'Not one wasted season.'],
    ['Chernobyl', 506, 9],
    ["The Queen's Gambit", 380, 8],
    ['Westworld', 295, 6, 'A perfect first season. I lost the thread in the second.'],
    ['Arcane', 245, 9],
    ['Sherlock', 150, 7],
    ['The Bear', 3, 8],
  ]),
];

const WATCHLIST_EVENTS = [
  createStatusEvent('film', 'The Godfather', 455, 'watchlist'),
  createStatusEvent('series', 'The Wire', 310, 'watchlist'),
  createStatusEvent('book', 'One Hundred Years of Solitude', 205, 'watchlist'),
  createStatusEvent('film', 'Princess Mononoke', 200, 'watchlist'),
  createStatusEvent('film', '12 Angry Men', 120, 'watchlist'),
  createStatusEvent('series', 'Better Call Saul', 90, 'watchlist'),
  createStatusEvent('film', 'Before Sunrise', 52, 'watchlist'),
  createStatusEvent('film', 'Her', 31, 'watchlist'),
  createStatusEvent('film', 'The Prestige', 18, 'watchlist'),
  createStatusEvent('film', 'The Salt Meridian', 7, 'watchlist'),
  createStatusEvent('book', 'Dune Messiah', 2, 'watchlist'),
];

const TOP_TEN: [type: TitleType, name: string][] = [
  ['film', 'Arrival'],
  ['series', 'Breaking Bad'],
  ['book', 'The Left Hand of Darkness'],
  ['film', 'Spirited Away'],
  ['film', 'Parasite'],
  ['book', 'Dune'],
  ['film', 'Blade Runner 2049'],
  ['series', 'Chernobyl'],
  ['book', 'Never Let Me Go'],
  ['film', 'Amélie'],
];

const SPOILER_EVENT: HistoryEvent = {
  type: 'film',
  name: 'Arrival',
  daysAgo: 471,
  action: (context) =>
    setComment(context, { text: 'She knows how it ends and says yes anyway.', is_spoiler: true }),
};

const PRIVACY_EVENT: HistoryEvent = {
  type: 'film',
  name: 'Bohemian Rhapsody',
  daysAgo: 266,
  action: (context) => setPrivacy(context, true),
};

/** Two years of ratings, comments and episode marks, a watchlist and a Top 10. */
export const librarySeed: DemoSeed = {
  name: 'library',
  run: (context, demo) =>
    replayHistory(context, demo, [
      ...FILM_EVENTS,
      ...BOOK_EVENTS,
      ...SERIES_EVENTS,
      ...WATCHLIST_EVENTS,
      ...TOP_TEN.map(([type, name]) => ({ type, name, daysAgo: 60, action: addToTopTen })),
      SPOILER_EVENT,
      PRIVACY_EVENT,
    ]),
};
