import Papa from 'papaparse';
import { IMPORT_LIMITS } from '../limits.ts';
import { yieldToEventLoop } from './event-loop.ts';
import { createLimitError, ImportError } from './import-error.ts';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

const CHUNK_LENGTH = 131_072;
const MAX_ROW_LENGTH = 8 * CHUNK_LENGTH;
const LEADING_ROW_COUNT = 30;

/** The first rows of `text`, among which a header is looked for. */
export function parseLeadingRows(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: '\n', preview: LEADING_ROW_COUNT } as const;
  return Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), config).data;
}

function countLines(cells: string[]): number {
  return cells.join('').split('\n').length;
}

/** Parses `text`, whose lines end with LF, one chunk at a time. Leaves out blank rows. */
export function parseCsv(text: string, delimiter: string, path: string): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let line = 1;
  let receivedLength = 0;

  function createQuoteError(): ImportError {
    return new ImportError(
      `${path}, line ${line}: a quotation mark is not closed properly. Correct it, or download the file again.`,
    );
  }

  function addChunk({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    // A stray quotation mark makes one cell of the following rows, so they cannot be trusted.
    const malformedIndex = errors.find(({ type }) => type === 'Quotes')?.row;
    data.forEach((cells, index) => {
      if (index === malformedIndex) throw createQuoteError();
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
      line += countLines(cells);
    });
    receivedLength += CHUNK_LENGTH;
    if (receivedLength - meta.cursor > MAX_ROW_LENGTH) throw createQuoteError();
    if (rows.length > IMPORT_LIMITS.rowCount + LEADING_ROW_COUNT)
      throw createLimitError('rowCount');
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
        parser.pause();
        yieldToEventLoop()
          .then(() => {
            addChunk(result);
            parser.resume();
          })
          .catch(reject);
      },
      complete: (): void => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}
