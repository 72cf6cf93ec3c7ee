import { truncateText } from '../../common/index.ts';
import { MAX_LIST_NAME_LENGTH } from '../../library/index.ts';
import { forEachInChunks } from '../files/event-loop.ts';
import { createLimitError, SAVE_AS_UTF8, SkipRowError } from '../files/import-error.ts';
import type { Table, TableRow } from '../files/table.ts';
import {
  createImportItem,
  type ImportEpisode,
  type ImportItem,
  type ImportItemFields,
} from '../import-item.ts';
import type { MemberValues } from '../library-values.ts';
import { IMPORT_LIMITS } from '../limits.ts';
import { getEarlierDate } from '../precedence.ts';
import { isGarbled } from '../text.ts';
import { cleanItem } from './clean-item.ts';
import { createListId } from './list-id.ts';

interface RowLocation {
  file: string;
  /** From 1: the line of a CSV file, or the position in a JSON array. */
  line: number;
}

export interface SkippedRow extends RowLocation {
  reason: string;
}

/** Something that was left out of rows that are otherwise imported. */
export interface ImportWarning {
  message: string;
  count: number;
}

export interface CollectedRows {
  /** The items' `row_count` values plus the number of skipped rows. */
  row_count: number;
  items: ImportItem[];
  member_values: MemberValues;
  skipped_rows: SkippedRow[];
  warnings: ImportWarning[];
}

/** Gathers rows into one item per title, and accounts for every row. */
export class ItemCollector {
  memberValues: MemberValues = { top_ten: [], lists: {}, reading_goals: {} };

  private readonly itemsByKey = new Map<string, ImportItem>();
  private readonly locationsByItem = new Map<ImportItem, RowLocation[]>();
  private readonly episodesByItem = new Map<ImportItem, Map<string, ImportEpisode>>();
  private readonly skippedRows: SkippedRow[] = [];
  private readonly warningCounts = new Map<string, number>();
  private rowCount = 0;

  findItem(key: string): ImportItem | undefined {
    return this.itemsByKey.get(key);
  }

  /** Returns the item with the source's own `key`, and creates it from `fields` if it is new. */
  ensureItem(key: string, fields: ImportItemFields): ImportItem {
    const item = this.itemsByKey.get(key) ?? createImportItem(fields);
    this.itemsByKey.set(key, item);
    if (this.itemsByKey.size > IMPORT_LIMITS.itemCount) throw createLimitError('itemCount');
    return item;
  }

  /** An episode whose `key` repeats is a rewatch, and keeps its earliest date. */
  addEpisode(item: ImportItem, key: string, episode: ImportEpisode): void {
    const episodesByKey = this.episodesByItem.get(item) ?? new Map<string, ImportEpisode>();
    this.episodesByItem.set(item, episodesByKey);
    const knownEpisode = episodesByKey.get(key);
    if (knownEpisode) {
      knownEpisode.watched_on = getEarlierDate(knownEpisode.watched_on, episode.watched_on);
    } else {
      episodesByKey.set(key, episode);
      item.episodes.push(episode);
    }
  }

  /** Returns the id of the list called `name`, and creates the list, private, if it is new. */
  ensureList(name: string): string {
    const { lists } = this.memberValues;
    const listId = createListId(name);
    if (lists[listId]) return listId;
    if (Object.keys(lists).length >= IMPORT_LIMITS.listCount) throw createLimitError('listCount');
    if (isGarbled(name)) this.addWarning(`Unreadable list names are replaced. ${SAVE_AS_UTF8}`);
    const readableName = name === '' || isGarbled(name) ? 'Imported list' : name;
    lists[listId] = { name: truncateText(readableName, MAX_LIST_NAME_LENGTH), is_shared: false };
    return listId;
  }

  addToList(item: ImportItem, listId: string, position: number): void {
    if (!item.lists.some(({ list_id }) => list_id === listId))
      item.lists.push({ list_id: listId, position });
  }

  addWarning(message: string): void {
    this.warningCounts.set(message, (this.warningCounts.get(message) ?? 0) + 1);
  }

  /** `consequence` tells the member how the rows are read without `column`. */
  warnIfColumnMissing(table: Table, column: string, consequence: string): void {
    if (!table.hasColumns(column))
      this.addWarning(`${table.path} has no ${column} column, so ${consequence}.`);
  }

  /** `readRow` returns the item that the row counts towards, or throws a `SkipRowError`. */
  async readTable(
    table: Table,
    readRow: (row: TableRow, index: number) => ImportItem,
  ): Promise<void> {
    await this.readRows(
      table.path,
      table.rows,
      ({ line }) => line,
      (row, index) => {
        if (row.cells.slice(table.header.length).some((cell) => cell.trim() !== '')) {
          this.addWarning(
            `${table.path} has rows with more cells than its header. The extra cells are left out.`,
          );
        }
        return readRow(row, index);
      },
    );
  }

  /** Like `readTable`, for the elements of a JSON array. */
  async readArray(
    path: string,
    elements: unknown[],
    readRow: (element: unknown, index: number) => ImportItem,
  ): Promise<void> {
    await this.readRows(path, elements, (_element, index) => index + 1, readRow);
  }

  skipTable(table: Table, reason: string): void {
    this.countRows(table.rows.length);
    for (const { line } of table.rows) this.skippedRows.push({ file: table.path, line, reason });
  }

  async buildResult(): Promise<CollectedRows> {
    const items: ImportItem[] = [];
    await forEachInChunks([...this.locationsByItem], ([item, locations]) => {
      this.catchSkippedRows(locations, () => {
        items.push(
          cleanItem({ ...item, row_count: locations.length }, (message) =>
            this.addWarning(message),
          ),
        );
      });
    });
    return {
      row_count: this.rowCount,
      items,
      member_values: this.memberValues,
      skipped_rows: this.skippedRows,
      warnings: [...this.warningCounts].map(([message, count]) => ({ message, count })),
    };
  }

  private async readRows<Row>(
    path: string,
    rows: Row[],
    getLine: (row: Row, index: number) => number,
    readRow: (row: Row, index: number) => ImportItem,
  ): Promise<void> {
    this.countRows(rows.length);
    await forEachInChunks(rows, (row, index) => {
      const location = { file: path, line: getLine(row, index) };
      this.catchSkippedRows([location], () => {
        const item = readRow(row, index);
        const locations = this.locationsByItem.get(item) ?? [];
        locations.push(location);
        this.locationsByItem.set(item, locations);
      });
    });
  }

  private countRows(addedCount: number): void {
    this.rowCount += addedCount;
    if (this.rowCount > IMPORT_LIMITS.rowCount) throw createLimitError('rowCount');
  }

  private catchSkippedRows(locations: RowLocation[], readRows: () => void): void {
    try {
      readRows();
    } catch (error) {
      if (!(error instanceof SkipRowError)) throw error;
      for (const location of locations)
        this.skippedRows.push({ ...location, reason: error.message });
    }
  }
}
