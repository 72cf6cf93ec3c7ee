import type { Cell, MemberRecord, TitleRecord } from '@tracker/core/library';
import type { Patch } from '@tracker/core/sync';

/** One tap, described without stamps, so that the model shares no rule with the merge. */
export interface ModelTap {
  valuesByPath: Map<string, unknown>;
  removedTitleKey: string | undefined;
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
const FIELDS_KEPT_BY_REMOVAL = ['is_private', 'list_positions'];

/** Each cell's value by a path such as `series:1/marks/1:2`. */
export function flattenRecords(records: (TitleRecord | MemberRecord | undefined)[]) {
  const valuesByPath = new Map<string, unknown>();
  for (const record of records) {
    const { title_key = 'member', removed_at, ...fields } = (record ?? {}) as Partial<TitleRecord>;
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
    predecessors: new Set(knownTaps),
  };
}

function isPathWritten(tap: ModelTap, path: string) {
  const [titleKey, field = ''] = path.split('/');
  const isRemoved = titleKey === tap.removedTitleKey && !FIELDS_KEPT_BY_REMOVAL.includes(field);
  return isRemoved || tap.valuesByPath.has(path);
}

/**
 * The values that `path` may hold after `taps`: those of the taps that no later tap knowingly
 * overwrote or removed. There are several only when devices wrote without seeing each other.
 */
export function listAllowedValues(taps: ModelTap[], path: string) {
  const writes = taps.filter((tap) => isPathWritten(tap, path));
  return writes
    .filter((tap) => !writes.some((laterTap) => laterTap.predecessors.has(tap)))
    .map((tap) => tap.valuesByPath.get(path) ?? null);
}
