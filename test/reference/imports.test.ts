import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import type { ImportContent, ImportSummary } from '@tracker/core/transfer';
import { pick, sumBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { getReferencePath } from './reference-path.ts';

const TOTALS = ['distinct_titles', 'rated_count', 'rating_sum_1_10', 'episodes'] as const;

const CORRECTED_TOTALS: Record<string, Partial<ImportSummary>> = {
  // The recorded 59 and 481 count vote rows. Four films have nine votes between them, and a title
  // has one rating: the five lower votes (6, 6, 6, 8 and 8) are not kept.
  'tvtime/2026-a': { rated_count: 54, rating_sum_1_10: 447 },
};

/** Files that hold no row of history, or only repeat rows of other files. */
const UNCOUNTED_FILES = [
  'lists-lists.json',
  'followed_tv_show.csv',
  'rewatched_episode.csv',
  'seen_episode_latest.csv',
  'user_show_special_status.csv',
  'user_tv_show_data.csv',
];

const samples = readdirSync(getReferencePath('exports'), { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('expected.json'))
  .map(dirname);

describe.each(samples)('import:preview of %s', (sample) => {
  const expected = JSON.parse(
    readFileSync(getReferencePath('exports', sample, 'expected.json'), 'utf8'),
  );
  let preview: ImportSummary & ImportContent;

  beforeAll(async () => {
    const npmArguments = ['run', '-s', 'import:preview', '--', getReferencePath('exports', sample)];
    const { stdout } = await promisify(execFile)('npm', npmArguments, { maxBuffer: 100_000_000 });
    preview = JSON.parse(stdout);
  });

  test('recognises the source', () => {
    expect(preview.source).toBe(dirname(sample));
  });

  test('gives the expected totals', () => {
    expect(pick(preview, TOTALS)).toEqual({
      ...pick(expected, TOTALS),
      ...CORRECTED_TOTALS[expected.sample],
    });
  });

  test('accounts for every row', () => {
    const countedFiles = Object.keys(expected.files).filter(
      (path) => !UNCOUNTED_FILES.includes(path),
    );
    const itemRowCount = sumBy(preview.items, ({ row_count }) => row_count);
    expect(itemRowCount + preview.skipped_rows.length).toBe(
      sumBy(countedFiles, (path) => expected.files[path].rows),
    );
  });
});
