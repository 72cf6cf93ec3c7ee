import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  parseJson,
  parseJsonInChunks,
} from '../../../../apps/mobile/src/features/media-servers/clients/json-text.ts';

const CHUNK_LENGTH = 8;

// The constants resemble the separator between two rows.
const values = fc.oneof(fc.jsonValue(), fc.constantFrom('},{', '"},{"', '}] ,{', [{}, {}]));
const listTexts = fc
  .tuple(fc.array(fc.oneof(fc.record({ value: values }), values)), fc.constantFrom(0, 2))
  .map(([rows, indent]) => JSON.stringify(rows, null, indent));

test('a list is parsed as JSON.parse parses it', async () => {
  await fc.assert(
    fc.asyncProperty(listTexts, async (text) => {
      expect(await parseJsonInChunks(text, CHUNK_LENGTH)).toEqual(JSON.parse(text));
    }),
  );
});

test('a list that lacks one character is accepted only if it is still JSON', async () => {
  await fc.assert(
    fc.asyncProperty(listTexts, fc.nat(), async (text, offset) => {
      const index = offset % text.length;
      const damagedText = text.slice(0, index) + text.slice(index + 1);
      expect(await parseJsonInChunks(damagedText, CHUNK_LENGTH)).toEqual(parseJson(damagedText));
    }),
  );
});

test('a truncated list gives no rows', async () => {
  expect(await parseJsonInChunks('[{"id":1},{"id":2},{"id":3}', CHUNK_LENGTH)).toBeUndefined();
});

test('each turn of the event loop parses one chunk', async () => {
  const text = JSON.stringify(range(3).map((id) => ({ stream_id: id })));
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  void parseJsonInChunks(text, CHUNK_LENGTH);
  let turnCount = 0;
  while (vi.getTimerCount() > 0) {
    vi.runOnlyPendingTimers();
    await setImmediate();
    turnCount += 1;
  }
  expect(turnCount).toBe(3);
});
