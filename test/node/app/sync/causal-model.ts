import type { Cell, MemberRecord, TitleRecord } from '@tracker/core/library';
import type { Patch } from '@tracker/core/sync';
import { expect } from 'vitest';

/** One tap, described without stamps, so that the model shares no rule with the merge. */
export interface ModelTap {
  valuesByPath: Map<string, unknown>;
  removedTitleKey: string | undefined;
  /** The `added_at` path of the title whose add this tap undid. */
  undoneAddPath: string | undefined;
  /** The taps that its device had made or received before it. */
  predecessors: Set<ModelTap>;
}

const CELL_MAP_FIELDS = [
  'marks',
  'viewings',
  'list_positions',
  'lists',
  'list_sharing',
  'reading_goals',
];
const ENTRY_FIELDS = ['status', 'rating', 'comment', 'reading_progress', 'marks', 'viewings'];
const FIELDS_KEPT_BY_REMOVAL = ['is_private', 'list_positions'];

/** Each cell's value by a path such as `series:1/marks/1:2`. */
export function flattenRecords(records: (TitleRecord | MemberRecord | undefined)[]) {
  const valuesByPath = new Map<string, unknown>();
  for (const record of records) {
    const {
      title_key = 'member',
      removed_at,
      add_undone_at,
      ...fields
    } = (record ?? {}) as Partial<TitleRecord>;
    for (const [field, content] of Object.entries(fields)) {
      const cells = CELL_MAP_FIELDS.includes(field) ? content : { '': content };
      for (const [key, cell] of Object.entries(cells as Record<string, Cell<unknown>>)) {
        valuesByPath.set(`${title_key}/${field}/${key}`, cell.value);
      }
    }
  }
  return valuesByPath;
}

export function createModelTap(patch: Patch, knownTaps: Set<ModelTap>): ModelTap {
  return {
    valuesByPath: flattenRecords([patch.title, patch.member]),
    removedTitleKey: patch.title?.removed_at ? patch.title.title_key : undefined,
    undoneAddPath: patch.title?.add_undone_at ? `${patch.title.title_key}/added_at/` : undefined,
    predecessors: new Set(knownTaps),
  };
}

function isPathWritten(tap: ModelTap, path: string) {
  const [titleKey, field = ''] = path.split('/');
  const isRemoved = titleKey === tap.removedTitleKey && !FIELDS_KEPT_BY_REMOVAL.includes(field);
  return isRemoved || path === tap.undoneAddPath || tap.valuesByPath.has(path);
}

/** The taps that wrote `path`, and that no later tap knowingly overwrote or removed. */
function listLastWrites(taps: ModelTap[], path: string) {
  const writes = taps.filter((tap) => isPathWritten(tap, path));
  return writes.filter((tap) => !writes.some((laterTap) => laterTap.predecessors.has(tap)));
}

function hasEntryValue(valuesByPath: Map<string, unknown>, titleKey: string | undefined) {
  return [...valuesByPath].some(
    ([path, value]) =>
      value !== null && ENTRY_FIELDS.some((field) => path.startsWith(`${titleKey}/${field}/`)),
  );
}

/**
 * The values that `path` may hold after `taps`. There are several only when devices wrote without
 * seeing each other. After an undone add, an entry stays if it has a value in `valuesByPath`.
 */
export function listAllowedValues(
  taps: ModelTap[],
  path: string,
  valuesByPath: Map<string, unknown>,
) {
  return listLastWrites(taps, path).map((tap) =>
    path === tap.undoneAddPath && hasEntryValue(valuesByPath, path.split('/')[0])
      ? expect.any(Number)
      : (tap.valuesByPath.get(path) ?? null),
  );
}
