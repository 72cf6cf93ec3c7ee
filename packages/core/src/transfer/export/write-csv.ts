import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null | undefined;

// Papa's default pattern misses a formula after leading spaces or with a line break in it.
const FORMULA_START = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function writeCsv(rows: CsvValue[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}
