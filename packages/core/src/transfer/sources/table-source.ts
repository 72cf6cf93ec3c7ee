import type { Signature, Table } from '../files/table.ts';
import type { FileSource } from '../import-item.ts';
import type { ItemCollector } from './collector.ts';

/** A service whose export consists of CSV files. */
export interface TableSource {
  name: FileSource;
  /** A table belongs to the source when its header has one of these. */
  signatures: Signature[];
  readTables(tables: Table[], collector: ItemCollector, timeZone: string): Promise<void>;
}
