import { isUndefined, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { createTextSchema } from '../common/index.ts';
import { combineCellMaps, createCellSchema, type CellCombiner } from './cell.ts';

export const TOP_TEN_SIZE = 10;
export const MAX_LIST_NAME_LENGTH = 200;
export const MAX_READING_GOAL = 10_000;

// PostgreSQL returns uuids in lower case, so another case would come back as a different key.
export const listIdSchema = z.uuid().lowercase();

const topTenSchema = z
  .array(titleKeySchema)
  .max(TOP_TEN_SIZE)
  .refine((titleKeys) => new Set(titleKeys).size === titleKeys.length, 'A title appears twice');

export const listSchema = z.object({
  name: createTextSchema(MAX_LIST_NAME_LENGTH).min(1, 'Enter a name'),
  is_shared: z.boolean(),
});
export type List = z.infer<typeof listSchema>;

/** The cells that belong to a member's whole library. A patch has the same shape. */
export const memberRecordSchema = z.object({
  top_ten: createCellSchema(topTenSchema).optional(),
  /** Each list's name, by list id. A cleared cell is a deleted list. */
  lists: z.record(listIdSchema, createCellSchema(listSchema.shape.name)).optional(),
  /** Whether friends see a list, by list id. A list without a cell is private. */
  list_sharing: z.record(listIdSchema, createCellSchema(z.boolean())).optional(),
  /** The number of books to read, by year. */
  reading_goals: z
    .record(
      z.string().regex(/^[1-9]\d{3}$/),
      createCellSchema(z.int().min(1).max(MAX_READING_GOAL)),
    )
    .optional(),
  hides_spoilers: createCellSchema(z.boolean()).optional(),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

/** The member's lists by id, without deleted lists. */
export function getListsById({ lists = {}, list_sharing }: MemberRecord): Record<string, List> {
  const listsById: Record<string, List> = {};
  for (const [id, { value: name }] of Object.entries(lists)) {
    if (name !== null) listsById[id] = { name, is_shared: list_sharing?.[id]?.value ?? false };
  }
  return listsById;
}

export function combineMemberCells(
  left: MemberRecord,
  right: MemberRecord,
  combine: CellCombiner,
): MemberRecord {
  const cells = {
    top_ten: combine(left.top_ten, right.top_ten),
    lists: combineCellMaps(left.lists, right.lists, combine),
    list_sharing: combineCellMaps(left.list_sharing, right.list_sharing, combine),
    reading_goals: combineCellMaps(left.reading_goals, right.reading_goals, combine),
    hides_spoilers: combine(left.hides_spoilers, right.hides_spoilers),
  } satisfies Record<keyof MemberRecord, unknown>;
  return omitBy(cells, isUndefined);
}
