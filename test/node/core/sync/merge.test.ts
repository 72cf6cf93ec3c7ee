import { mergeMemberRecords, mergeTitleRecords } from '@tracker/core/library';
import {
  createStamp,
  getHighestStamp,
  packRecord,
  restampPatch,
  unpackRecord,
} from '@tracker/core/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { memberRecords, titleRecords } from '../../../support/record-arbitraries.ts';

function testMergeLaws<Value>(
  records: fc.Arbitrary<Value>,
  merge: (left: Value, right: Value) => Value,
) {
  test('is commutative', () => {
    fc.assert(
      fc.property(records, records, (left, right) => {
        expect(merge(left, right)).toEqual(merge(right, left));
      }),
    );
  });

  test('is associative', () => {
    fc.assert(
      fc.property(records, records, records, (first, second, third) => {
        expect(merge(merge(first, second), third)).toEqual(merge(first, merge(second, third)));
      }),
    );
  });

  test('ignores a repeated patch', () => {
    fc.assert(
      fc.property(records, records, (record, patch) => {
        expect(merge(merge(record, patch), patch)).toEqual(merge(record, patch));
      }),
    );
  });
}

describe('mergeTitleRecords', () => testMergeLaws(titleRecords, mergeTitleRecords));
describe('mergeMemberRecords', () => testMergeLaws(memberRecords, mergeMemberRecords));

test('a removal keeps only privacy and list positions, at any device time', () => {
  fc.assert(
    fc.property(titleRecords, fc.nat(), (patch, now) => {
      const record = mergeTitleRecords(patch, patch);
      const removal = {
        title_key: record.title_key,
        removed_at: createStamp(now, { title: record }),
      };
      const { is_private, list_positions } = record;
      expect(mergeTitleRecords(record, removal)).toEqual({
        ...removal,
        is_private,
        list_positions,
      });
    }),
  );
});

test.each([
  { stamp: 100, expectedRating: undefined },
  { stamp: 101, expectedRating: 8 },
])(
  'after a removal at 100, a rating stamped $stamp is $expectedRating',
  ({ stamp, expectedRating }) => {
    const removal = { title_key: 'film:1', removed_at: 100 };
    const patch = { title_key: 'film:1', rating: { value: 8, stamp } };
    expect(mergeTitleRecords(removal, patch).rating?.value).toBe(expectedRating);
  },
);

test('restamping leaves no higher stamp in a patch', () => {
  fc.assert(
    fc.property(titleRecords, memberRecords, (title, member) => {
      expect(getHighestStamp(restampPatch({ title, member }, 1))).toBeLessThanOrEqual(1);
    }),
  );
});

test('a packed record unpacks from JSON unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(titleRecords, memberRecords), (record) => {
      expect(unpackRecord(JSON.parse(JSON.stringify(packRecord(record))))).toEqual(record);
    }),
  );
});
