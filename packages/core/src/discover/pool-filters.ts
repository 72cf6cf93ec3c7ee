import { z } from 'zod';
import type { TitleKey } from '../catalogue/index.ts';
import { DAY_MS } from '../common/index.ts';
import type { Candidate, PoolTitle } from './pool.ts';

export const MIN_POOL_SIZE = 3;
export const SPIN_EXCLUSION_MS = 7 * DAY_MS;
export const SHORTAGE_MESSAGE = 'Add a few titles to your watchlist first';
const MAX_RUNTIME_LIMIT_MIN = 1440;

export const rouletteFiltersSchema = z.object({
  type: z.enum(['any', 'film', 'series']).default('any'),
  /** For a series, the limit applies to one episode. An unknown runtime fails it. */
  max_runtime_min: z.int().min(1).max(MAX_RUNTIME_LIMIT_MIN).nullable().default(null),
  /** Keeps only titles on the member's streaming services or media servers. */
  is_available_only: z.boolean().default(false),
  /** Lifts the exclusion of the last 7 days' picks. */
  includes_recent_spins: z.boolean().default(false),
});
export type RouletteFilters = z.output<typeof rouletteFiltersSchema>;

export const constraintSchema = z.enum(['type', 'runtime', 'availability', 'recent_spins']);
export type Constraint = z.infer<typeof constraintSchema>;

export interface FilterContext {
  recentSpinKeys: ReadonlySet<TitleKey>;
  availableKeys: ReadonlySet<TitleKey>;
}

const LIFTED_FILTERS: Record<Constraint, Partial<RouletteFilters>> = {
  type: { type: 'any' },
  runtime: { max_runtime_min: null },
  availability: { is_available_only: false },
  recent_spins: { includes_recent_spins: true },
};

export function liftConstraint<Filters extends RouletteFilters>(
  filters: Filters,
  constraint: Constraint,
): Filters {
  return { ...filters, ...LIFTED_FILTERS[constraint] };
}

function createPredicates(
  { type, max_runtime_min, is_available_only, includes_recent_spins }: RouletteFilters,
  { recentSpinKeys, availableKeys }: FilterContext,
): Record<Constraint, (title: PoolTitle) => boolean> {
  return {
    type: (title) => type === 'any' || title.type === type,
    runtime: ({ runtime_min }) =>
      max_runtime_min === null || (runtime_min !== null && runtime_min <= max_runtime_min),
    availability: ({ id }) => !is_available_only || availableKeys.has(id),
    recent_spins: ({ id }) => includes_recent_spins || !recentSpinKeys.has(id),
  };
}

export function filterPool(
  pool: readonly Candidate[],
  filters: RouletteFilters,
  context: FilterContext,
): Candidate[] {
  const predicates = Object.values(createPredicates(filters, context));
  return pool.filter(({ title }) => predicates.every((isAllowed) => isAllowed(title)));
}

/**
 * Null when enough titles pass `filters`. Otherwise the constraints of which lifting any one is
 * enough, or else all that exclude a title. Empty when `pool` is too small even unfiltered.
 */
export function findShortageCauses(
  pool: readonly Candidate[],
  filters: RouletteFilters,
  context: FilterContext,
): Constraint[] | null {
  const hasEnoughTitles = (appliedFilters: RouletteFilters): boolean =>
    filterPool(pool, appliedFilters, context).length >= MIN_POOL_SIZE;
  if (hasEnoughTitles(filters)) return null;
  if (pool.length < MIN_POOL_SIZE) return [];

  const constraints = constraintSchema.options;
  const soleCauses = constraints.filter((name) => hasEnoughTitles(liftConstraint(filters, name)));
  if (soleCauses.length > 0) return soleCauses;
  const predicates = createPredicates(filters, context);
  return constraints.filter((name) => !pool.every(({ title }) => predicates[name](title)));
}
