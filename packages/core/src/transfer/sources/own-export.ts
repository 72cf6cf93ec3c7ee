import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { getTitleType } from '../../catalogue/index.ts';
import { truncateText } from '../../common/index.ts';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportDocumentSchema,
  exportedTitleSchema,
} from '../export/export-document.ts';
import { ImportError, SkipRowError } from '../files/import-error.ts';
import { MAX_NAME_LENGTH, type ImportItem } from '../import-item.ts';
import { parseIsbn } from './books.ts';
import type { ItemCollector } from './collector.ts';

// Titles are validated one by one, so that a damaged one does not stop the others.
const importedPartsSchema = exportDocumentSchema
  .pick({ member_values: true })
  .extend({ titles: z.array(z.unknown()) });

export function isOwnExport(content: unknown): content is Record<string, unknown> {
  return isPlainObject(content) && content.format === EXPORT_FORMAT;
}

function getInvalidField(error: z.ZodError): string {
  return error.issues[0]?.path.join('.') || 'the title';
}

function readExportedTitle(element: unknown, collector: ItemCollector): ImportItem {
  const result = exportedTitleSchema.safeParse(element);
  if (!result.success)
    throw new SkipRowError(`The value of ${getInvalidField(result.error)} is not valid`);
  const { title_key, title, year, authors, values } = result.data;
  const isbn = parseIsbn(result.data.isbn ?? '');
  return collector.ensureItem(title_key, {
    type: getTitleType(title_key),
    title: truncateText(title, MAX_NAME_LENGTH),
    year,
    authors: authors.map((author) => truncateText(author, MAX_NAME_LENGTH)),
    ids: isbn ? { title_key, isbns: [isbn] } : { title_key },
    status: values.is_in_library ? (values.status?.choice ?? 'watchlist') : null,
    rating: values.rating,
    exported_values: values,
  });
}

export async function readOwnExport(
  path: string,
  content: Record<string, unknown>,
  collector: ItemCollector,
): Promise<void> {
  if (Number(content.version) > EXPORT_VERSION) {
    throw new ImportError(
      `${path} comes from a newer version of the app. Update the app to import it.`,
    );
  }
  const result = importedPartsSchema.safeParse(content);
  if (!result.success) {
    throw new ImportError(
      `${path} has an invalid value at ${getInvalidField(result.error)}. Pick the export as downloaded.`,
    );
  }
  collector.memberValues = result.data.member_values;
  await collector.readArray(path, result.data.titles, (element) =>
    readExportedTitle(element, collector),
  );
}
