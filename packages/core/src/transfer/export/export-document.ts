import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { profileSchema, type Profile } from '../../account/index.ts';
import { titleKeySchema, type TitleKey, type TrackedTitle } from '../../catalogue/index.ts';
import { getLocalDate } from '../../common/index.ts';
import {
  getStatus,
  getTopTen,
  isInLibrary,
  statusSchema,
  type MemberRecord,
  type TitleRecord,
} from '../../library/index.ts';
import {
  getMemberValues,
  getTitleValues,
  memberValuesSchema,
  titleValuesSchema,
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

type ExportableTitle = Pick<TrackedTitle, 'title' | 'year' | 'authors' | 'schedule'> &
  Partial<Pick<ExportedTitle, 'imdb_id' | 'isbn'>>;

export interface ExportInput {
  profile: Profile;
  memberRecord: MemberRecord;
  records: TitleRecord[];
  titles: ReadonlyMap<TitleKey, ExportableTitle>;
  accountData: ExportDocument['account_data'];
  now: number;
}

function hasValues(record: TitleRecord): boolean {
  return (
    isInLibrary(record) ||
    !isEqual(getTitleValues(record), getTitleValues({ title_key: record.title_key }))
  );
}

export function createExportDocument({
  profile,
  memberRecord,
  records,
  titles,
  accountData,
  now,
}: ExportInput): ExportDocument {
  const today = getLocalDate(now, profile.time_zone);
  const libraryKeys = new Set(records.filter(isInLibrary).map(({ title_key }) => title_key));
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exported_at: new Date(now).toISOString(),
    profile,
    member_values: {
      ...getMemberValues(memberRecord),
      top_ten: getTopTen(memberRecord, (titleKey) => libraryKeys.has(titleKey)),
    },
    titles: records.filter(hasValues).map((record) => {
      const title = titles.get(record.title_key);
      return {
        title_key: record.title_key,
        title: title?.title ?? '',
        year: title?.year ?? null,
        authors: title?.authors ?? [],
        imdb_id: title?.imdb_id ?? null,
        isbn: title?.isbn ?? null,
        status: isInLibrary(record) ? getStatus(record, title?.schedule ?? [], today) : null,
        values: getTitleValues(record),
      };
    }),
    account_data: accountData,
  };
}
