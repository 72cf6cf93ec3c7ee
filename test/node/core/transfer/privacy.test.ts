import { MIN_MEMBER_STAMP, setStatus } from '@tracker/core/library';
import { applyMemberValues } from '@tracker/core/transfer';
import { describe, expect, test } from 'vitest';
import { CONTEXT, editRecord, FILM, importTitle, LIST_ID } from './library-fixtures.ts';

describe('privacy', () => {
  test.each([false, true])(
    'a list that was shared is shared again: %s',
    (isListSharingRestored) => {
      const lists = { [LIST_ID]: { name: 'Best', is_shared: true } };
      const values = { top_ten: [], reading_goals: {}, lists };
      const patch = applyMemberValues(values, {}, { ...CONTEXT, isListSharingRestored });
      expect(patch.list_sharing?.[LIST_ID].value).toBe(isListSharingRestored);
    },
  );

  test('an existing list is not shared by an import', () => {
    const memberRecord = { lists: { [LIST_ID]: { value: 'Best', stamp: MIN_MEMBER_STAMP } } };
    const lists = { [LIST_ID]: { name: 'Best', is_shared: true } };
    const values = { top_ten: [], reading_goals: {}, lists };
    const context = { ...CONTEXT, isListSharingRestored: true };
    expect(applyMemberValues(values, memberRecord, context)).toEqual({});
  });

  test('the option makes a new entry private', () => {
    expect(importTitle(FILM, {}, { areNewEntriesPrivate: true }).record.is_private?.value).toBe(
      true,
    );
  });

  test('the option leaves an existing entry as it is', () => {
    const record = editRecord(FILM, (context) => setStatus(context, 'watchlist'));
    expect(
      importTitle(FILM, { rating: 9 }, { record, areNewEntriesPrivate: true }).record.is_private,
    ).toBeUndefined();
  });
});
