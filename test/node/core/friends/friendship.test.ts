import { DAY_MS } from '@tracker/core/common';
import { getRelationship, type Friendship } from '@tracker/core/friends';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const DECLINED_AT = Date.UTC(2026, 0, 1);
const declinedRequest: Friendship = {
  id: 'request',
  requester_id: 'requester',
  addressee_id: 'addressee',
  state: 'declined',
  created_at: DECLINED_AT - 30 * DAY_MS,
  declined_at: DECLINED_AT,
};

test.each([
  [0, { kind: 'declined', resend_in_days: 7 }],
  [7 * DAY_MS - 1, { kind: 'declined', resend_in_days: 1 }],
  [7 * DAY_MS, { kind: 'none' }],
])('%i ms after a decline the requester sees %o', (elapsedMs, expected) => {
  expect(getRelationship(declinedRequest, 'requester', DECLINED_AT + elapsedMs)).toEqual(expected);
});

test('a decline never restricts the member who declined', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 14 * DAY_MS }), (elapsedMs) => {
      const relationship = getRelationship(declinedRequest, 'addressee', DECLINED_AT + elapsedMs);
      expect(relationship).toEqual({ kind: 'none' });
    }),
  );
});
