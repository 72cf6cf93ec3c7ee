import type { TrackedTitle } from '@tracker/core/catalogue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tracker/core/common';
import {
  addToTopTen,
  clearRating,
  createEntryPatch,
  createTitlePatch,
  markEpisode,
  markSeason,
  moveInTopTen,
  removeEntry,
  setComment,
  setPrivacy,
  setRating,
  setSpoilersHidden,
  setStatus,
  STATUSES,
  unmarkEpisode,
  type TitleActionContext,
} from '@tracker/core/library';
import type { Patch } from '@tracker/core/sync';
import fc from 'fast-check';
import { LIST_IDS } from '../../../support/record-arbitraries.ts';
import { BOOK, FILM, SERIES } from './fixtures.ts';

const DEVICE_COUNT = 3;
const [LIST_ID] = LIST_IDS;

/** One cell, which is cleared for a fifth of the amounts. */
function createCell<Value>({ stamp }: TitleActionContext, amount: number, value: Value) {
  return { value: amount > 8 ? null : value, stamp };
}

/** `amount` is from 1 to 10. */
export const ACTIONS = {
  setStatus: (context, amount) => setStatus(context, STATUSES[amount % 5] ?? 'done'),
  setRating,
  clearRating,
  setComment: (context, amount) => setComment(context, { text: `${amount}`, is_spoiler: false }),
  setPrivacy: (context, amount) => setPrivacy(context, amount > 5),
  markEpisode: (context, amount) => markEpisode(context, { season: 1, episode: 1 + (amount % 2) }),
  unmarkEpisode: (context, amount) =>
    unmarkEpisode(context, { season: 1, episode: 1 + (amount % 2) }),
  markSeason: (context) => markSeason(context, 1),
  removeEntry,
  addToTopTen,
  moveInTopTen: (context) => moveInTopTen(context, context.title.id, 0),
  setViewing(context, amount) {
    const viewing = { viewed_on: context.today, rating: amount, note: null };
    return createEntryPatch(context, {
      viewings: { [amount % 2]: createCell(context, amount, viewing) },
    });
  },
  setProgress: (context, amount) =>
    createEntryPatch(context, {
      reading_progress: createCell(context, amount, { unit: 'page', amount } as const),
      page_count: createCell(context, amount, 100 * amount),
    }),
  setListPosition: (context, amount) =>
    createTitlePatch(context, {
      list_positions: { [LIST_ID]: createCell(context, amount, amount / 3) },
    }),
  setListName: (context, amount) => ({
    member: { lists: { [LIST_ID]: createCell(context, amount, `List ${amount}`) } },
  }),
  setListSharing: (context, amount) => ({
    member: { list_sharing: { [LIST_ID]: createCell(context, amount, amount > 4) } },
  }),
  setReadingGoal: (context, amount) => ({
    member: { reading_goals: { 2024: createCell(context, amount, amount) } },
  }),
  setSpoilersHidden: (context, amount) => setSpoilersHidden(context, amount > 5),
} satisfies Record<string, (context: TitleActionContext, amount: number) => Patch>;

export const TITLES = { FILM, SERIES, BOOK } satisfies Record<string, TrackedTitle>;

function createKeys<Key extends string>(object: Record<Key, unknown>) {
  return fc.constantFrom(...(Object.keys(object) as Key[]));
}

const taps = fc.record({
  title: createKeys(TITLES),
  action: fc.oneof(
    { weight: 8, arbitrary: createKeys(ACTIONS) },
    { weight: 1, arbitrary: fc.constant('removeEntry') },
  ),
  amount: fc.integer({ min: 1, max: 10 }),
});

const durations = fc.constantFrom(1, 50_000, 2 * MINUTE_MS, HOUR_MS, DAY_MS);
const clockErrors = fc
  .tuple(fc.constantFrom(0, 1, -1), fc.oneof(durations, fc.constant(10_000 * DAY_MS)))
  .map(([sign, durationMs]) => sign * durationMs);

function createSteps<const Kind, Fields>(
  kind: Kind,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(DEVICE_COUNT - 1), fc.record(fields))
    .map(([deviceIndex, values]) => ({ kind, deviceIndex, ...values }));
  return { weight, arbitrary };
}

const steps = fc.oneof(
  createSteps('tap', 20, { tap: taps }),
  createSteps('sync', 8, {}),
  createSteps('tapDuringSync', 3, { tap: taps }),
  createSteps('undo', 6, {}),
  createSteps('undoDuringSync', 3, { requestIndex: fc.nat(1) }),
  createSteps('reportNetwork', 2, { hasNetwork: fc.boolean() }),
  createSteps('loseRequest', 2, { answeredCount: fc.nat(2) }),
  createSteps('loseReply', 5, { answeredCount: fc.nat(2) }),
  createSteps('repeatOldRequest', 2, { requestIndex: fc.nat() }),
  createSteps('crashDuringSync', 5, { writeCount: fc.nat(8) }),
  createSteps('jumpClock', 4, { clockErrorMs: clockErrors }),
  createSteps('advanceTime', 3, { durationMs: durations }),
  createSteps('backUp', 1, {}),
  createSteps('restore', 1, {}),
);

export const histories = fc.record({
  clockErrorsMs: fc.array(clockErrors, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(steps, { minLength: 1, maxLength: 70, size: 'max' }),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Tap = Generated<typeof taps>;
export type Step = Generated<typeof steps>;
