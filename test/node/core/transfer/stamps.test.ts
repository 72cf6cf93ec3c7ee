import { mergeTitleRecords, setStatus } from '@tracker/core/library';
import { expect, test } from 'vitest';
import { editRecord, FILM, importTitle } from './library-fixtures.ts';

test('an unsent edit wins over a cell that a second import has replaced', () => {
  const unsentEdit = editRecord(FILM, (context) => setStatus(context, 'dropped'));
  const firstImport = importTitle(FILM, { status: 'watchlist' });
  const { record } = importTitle(
    FILM,
    { status: 'done' },
    { record: firstImport.record, source: 2 },
  );
  expect(record.status?.source).toBe(2);
  expect(mergeTitleRecords(record, unsentEdit).status?.value?.choice).toBe('dropped');
});
