import { z } from 'zod';

/** The sort key of the last item of a page, in a list that runs from newest to oldest. */
export interface PageCursor {
  timestamp: number;
  /** Orders items that share a timestamp. */
  id: string;
}

const pageCursorSchema = z
  .string()
  .regex(/^\d{1,15}_[\w:/-]{1,120}$/, 'Expected the next_cursor of an earlier page')
  .transform((text): PageCursor => {
    const separatorIndex = text.indexOf('_');
    return { timestamp: Number(text.slice(0, separatorIndex)), id: text.slice(separatorIndex + 1) };
  });

export const pageQuerySchema = z.object({ cursor: pageCursorSchema.optional() });

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next_cursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

/** Query `pageSize + 1` rows: the extra row shows that another page follows. */
export function createPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => PageCursor,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  if (rows.length <= pageSize || !lastRow) return { items, next_cursor: null };
  const { timestamp, id } = getCursor(lastRow);
  return { items, next_cursor: `${timestamp}_${id}` };
}
