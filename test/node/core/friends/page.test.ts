import { createPage, pageQuerySchema } from '@tracker/core/friends';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const cursorArbitrary = fc.record({
  timestamp: fc.integer({ min: 0, max: Date.UTC(3000, 0) }),
  id: fc.oneof(fc.uuid(), fc.constant('book:OL893415W')),
});

test('next_cursor parses to the sort key of the last item', () => {
  fc.assert(
    fc.property(fc.array(cursorArbitrary, { minLength: 3, maxLength: 3 }), (rows) => {
      const page = createPage(rows, 2, (row) => row);
      expect(pageQuerySchema.parse({ cursor: page.next_cursor }).cursor).toEqual({ ...rows[1] });
    }),
  );
});

test('a full page with no extra row is the last page', () => {
  expect(createPage([{ timestamp: 1, id: 'a' }], 1, (row) => row).next_cursor).toBeNull();
});
