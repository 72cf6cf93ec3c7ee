import { memoize } from 'es-toolkit';
import { getLocalDate, MINUTE_MS, type LocalDate } from '../../common/index.ts';
import { CSV_DELIMITERS, parseCsv, parseLeadingRows, type CsvRow } from './csv.ts';
import { inferDayMonthOrder, parseDateText, parseUtcMinutes } from './date-text.ts';
import { ImportError, quoteValue, SkipRowError } from './import-error.ts';

/** Columns that together identify a kind of table. */
export type Signature = string[];

// What people and spreadsheets write in a number or date column that has no value.
const MISSING_VALUE = /^(?:|-|#?n\/?a|null|none|nan)$/i;
const YEAR_OR_MONTH_ONLY = /^\d{4}(?:[/-]\d{1,2})?$/;
// A spreadsheet writes true and false in the language of its locale.
const TRUE_VALUE =
  /^(?:true|yes|y|1|wahr|vrai|verdadero|verdadeiro|vero|waar|prawda|pravda|sant|sand|sann|tosi|истина)$/i;
const FALSE_VALUE =
  /^(?:false|no|n|0|falsch|faux|falso|onwaar|fałsz|nepravda|falskt|falsk|usann|epätosi|ложь)$/i;

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

export function matchesSignature(cells: string[], signature: Signature): boolean {
  const names = new Set(cells.map(normalizeColumnName));
  return signature.every((column) => names.has(normalizeColumnName(column)));
}

/** Columns are found by name, whatever their order, letter case and punctuation. */
export class Table {
  readonly path: string;
  readonly header: string[];
  readonly rows: TableRow[];

  /** `csvRows` starts with the header. Repetitions of the header are left out. */
  constructor(path: string, csvRows: CsvRow[]) {
    this.path = path;
    this.header = csvRows[0]?.cells ?? [];
    this.rows = csvRows
      .filter(({ cells }) => cells.some((cell, index) => cell !== this.header[index]))
      .map((csvRow) => new TableRow(this, csvRow));
  }

  /** -1 when the table has no such column. */
  readonly getColumnIndex = memoize((column: string): number => {
    const names = this.header.map(normalizeColumnName);
    const name = normalizeColumnName(column);
    if (names.indexOf(name) !== names.lastIndexOf(name)) {
      throw new ImportError(`${this.path} has two columns named ${column}. Delete one of them.`);
    }
    return names.indexOf(name);
  });

  readonly getDayMonthOrder = memoize((column: string) =>
    inferDayMonthOrder(this.rows.map((row) => row.getText(column))),
  );

  hasColumns(...columns: string[]): boolean {
    return columns.every((column) => this.getColumnIndex(column) >= 0);
  }
}

/** A missing column reads as an empty cell. An unreadable value throws a `SkipRowError`. */
export class TableRow implements CsvRow {
  readonly table: Table;
  readonly line: number;
  readonly cells: string[];

  constructor(table: Table, { line, cells }: CsvRow) {
    this.table = table;
    this.line = line;
    this.cells = cells;
  }

  getMultilineText(column: string): string {
    return this.cells[this.table.getColumnIndex(column)]?.trim().normalize('NFC') ?? '';
  }

  /** Collapses whitespace, and unwraps the `="…"` that protects a value from spreadsheets. */
  getText(column: string): string {
    return this.getMultilineText(column)
      .replace(/\s+/g, ' ')
      .replace(/^="(.*)"$/, '$1');
  }

  getBoolean(column: string): boolean {
    const text = this.getText(column);
    if (TRUE_VALUE.test(text)) return true;
    if (FALSE_VALUE.test(text) || MISSING_VALUE.test(text)) return false;
    throw this.createValueError(column, 'true or false');
  }

  /** Accepts a decimal comma. */
  getDecimal(column: string): number | null {
    const text = this.getText(column);
    if (MISSING_VALUE.test(text)) return null;
    if (!/^[+-]?(?:\d+(?:[.,]\d+)?|[.,]\d+)(?:e[+-]?\d+)?$/i.test(text))
      throw this.createValueError(column, 'a number');
    return Number(text.replace(',', '.'));
  }

  /** Accepts thousands separators and a zero fraction, as in 2,021 and 2021.0. */
  getInteger(column: string): number | null {
    const text = this.getText(column);
    if (MISSING_VALUE.test(text)) return null;
    const match = /^([+−-]?)(\d{1,15}|\d{1,3}(?:[,. '’]\d{3}){1,4})(?:[.,]00?)?$/.exec(text);
    if (!match) throw this.createValueError(column, 'a whole number');
    const [, sign, digits = ''] = match;
    const magnitude = Number(digits.replace(/\D/g, ''));
    return sign === '' || sign === '+' ? magnitude : -magnitude;
  }

  /** Throws an `ImportError` when the column does not show whether day or month comes first. */
  getDate(column: string): LocalDate | null {
    return this.parseDate(column, this.getText(column));
  }

  /** Like `getDate`, for `text` that is one of several dates in the cell. */
  parseDate(column: string, text: string): LocalDate | null {
    if (MISSING_VALUE.test(text) || YEAR_OR_MONTH_ONLY.test(text)) return null;
    const readings = parseDateText(text);
    const { day_first: dayFirst, month_first: monthFirst } = readings;
    if (!dayFirst && !monthFirst) throw this.createValueError(column, 'a date such as 2024-12-31');
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;

    const order = this.table.getDayMonthOrder(column);
    if (order) return readings[order];
    throw new ImportError(
      `${this.table.path}, line ${this.line}: ${column} ${quoteValue(text)} could be ${dayFirst} or ${monthFirst}. ` +
        'Pick the file as downloaded, or write the dates in this column as year-month-day.',
    );
  }

  /** The date in `timeZone` of a cell that holds a UTC date and time. */
  getDateOfUtcTime(column: string, timeZone: string): LocalDate | null {
    const date = this.getDate(column);
    const minutes = parseUtcMinutes(this.getText(column));
    if (date === null || minutes === null) return date;
    return getLocalDate(Date.parse(date) + minutes * MINUTE_MS, timeZone);
  }

  createValueError(column: string, expected: string): SkipRowError {
    return new SkipRowError(`${column} ${quoteValue(this.getText(column))} is not ${expected}`);
  }
}

/** Null when none of the first rows of `text` is a header with one of `signatures`. */
export async function readTable(
  path: string,
  text: string,
  signatures: Signature[],
): Promise<Table | null> {
  const isHeader = (cells: string[]): boolean =>
    signatures.some((signature) => matchesSignature(cells, signature));
  const csvText = text.replace(/\r\r?\n|\r/g, '\n');
  const delimiter = CSV_DELIMITERS.find((candidate) =>
    parseLeadingRows(csvText, candidate).some(isHeader),
  );
  if (!delimiter) return null;
  const csvRows = await parseCsv(csvText, delimiter, path);
  return new Table(path, csvRows.slice(csvRows.findIndex(({ cells }) => isHeader(cells))));
}
