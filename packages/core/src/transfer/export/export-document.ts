import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { profileSchema, type Profile } from '../../account/index.ts';
import { titleKeySchema, type TitleKey } from '../../catalogue/index.ts';
import { getTopTen, statusSchema, type MemberRecord } from '../../library/index.ts';
import {
  getMemberValues,
  memberValuesSchema,
  titleValuesSchema,
  type TitleValues,
} from '../library-values.ts';

export const EXPORT_FORMAT = 'movie-book-tracker';
/** Raise it with any change that an older app would misread. */
export const EXPORT_VERSION = 1;
export const EXPORT_DOCUMENT_NAME = 'movie-book-tracker.json';

export const exportedTitleSchema = z.object({
  title_key: titleKeySchema,
  /** Empty when the catalogue has not supplied the title yet. */
  title: z.string(),
  year: z.int().nullable(),
  authors: z.array(z.string()),
  imdb_id: z.string().nullable(),
  isbn: z.string().nullable(),
  /** The status shown on the day of the export. An import derives it from `values` again. */
  status: statusSchema.nullable(),
  values: titleValuesSchema,
});
export type ExportedTitle = z.infer<typeof exportedTitleSchema>;

export const exportDocumentSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exported_at: z.iso.datetime(),
  profile: profileSchema,
  member_values: memberValuesSchema,
  titles: z.array(exportedTitleSchema),
  /**
   * What other features hold, by name: `friends`, `recommendations`, `server_links`,
   * `notification_settings` and so on. An import does not read it.
   */
  account_data: z.record(z.string(), z.unknown()),
});
export type ExportDocument = z.infer<typeof exportDocumentSchema>;

/** The catalogue's fields are null for a title that is not cached. */
export interface ExportRow extends Omit<ExportedTitle, 'title' | 'authors'> {
  title: string | null;
  authors: string[] | null;
}

interface ExportEnvelopeInput {
  profile: Profile;
  memberRecord: MemberRecord;
  libraryKeys: ReadonlySet<TitleKey>;
  accountData: ExportDocument['account_data'];
  now: number;
}

const EMPTY_TITLE_VALUES: TitleValues = {
  is_in_library: false,
  added_at: null,
  status: null,
  rating: null,
  comment: null,
  reading_progress: null,
  page_count: null,
  marks: {},
  viewings: {},
  is_private: null,
  list_positions: {},
};

function hasValues({ values }: ExportRow): boolean {
  return values.is_in_library || !isEqual(values, EMPTY_TITLE_VALUES);
}

/** Leaves out a row that holds no value. */
export function createExportedTitles(rows: ExportRow[]): ExportedTitle[] {
  return rows
    .filter(hasValues)
    .map((row) => ({ ...row, title: row.title ?? '', authors: row.authors ?? [] }));
}

/** The document without its titles, which are created in batches. */
export function createExportEnvelope({
  profile,
  memberRecord,
  libraryKeys,
  accountData,
  now,
}: ExportEnvelopeInput): Omit<ExportDocument, 'titles'> {
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exported_at: new Date(now).toISOString(),
    profile,
    member_values: {
      ...getMemberValues(memberRecord),
      top_ten: getTopTen(memberRecord, (titleKey) => libraryKeys.has(titleKey)),
    },
    account_data: accountData,
  };
}
