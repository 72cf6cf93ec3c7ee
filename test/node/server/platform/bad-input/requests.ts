import fc from 'fast-check';
import { listMutations } from './mutations.ts';
import {
  drawSamples,
  listWrongValues,
  OVERFLOWING_NUMBER,
  resetSamples,
  type Schema,
} from './schema-values.ts';

const JSON_TYPE = 'application/json';
const MAX_DESCRIPTION_LENGTH = 80;
const SAMPLE_FRACTION = 0.2;
const NESTING_DEPTH = 20_000;
/** Above every route's body limit. */
const OVERSIZED_BODY = Buffer.alloc(30_000_000, ' ');

export interface Operation {
  parameters?: { in: 'path' | 'query'; name: string; schema: Schema }[];
  requestBody?: { content: { [JSON_TYPE]: { schema: Schema } } };
}

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface GeneratedRequest {
  description: string;
  url: string;
  payload?: string | Buffer;
  contentType?: string;
}

/** Refused even by a route that takes no body. */
const UNREADABLE_BODIES = [
  { description: 'truncated JSON', payload: '{"a":' },
  { description: 'an oversized body', payload: OVERSIZED_BODY },
];

const MALFORMED_BODIES = [
  ...UNREADABLE_BODIES,
  { description: 'an empty body', payload: '' },
  { description: 'invalid UTF-8', payload: Buffer.from([0xff, 0xfe, 0]) },
  { description: 'a __proto__ key', payload: '{"__proto__":{"a":1}}' },
  { description: 'XML', payload: '<a/>', contentType: 'application/xml' },
  { description: 'a malformed content type', payload: '{}', contentType: ';' },
  { description: 'plain text', payload: '{}', contentType: 'text/plain' },
  { description: 'deep nesting', payload: '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH) },
];

function describeReplacement(path: string, value: unknown) {
  return `${path} = ${JSON.stringify(value)?.slice(0, MAX_DESCRIPTION_LENGTH)}`;
}

function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** An array in the query repeats its parameter. */
function createRequest(path: string, { params = {}, query = {}, body }: RequestInput) {
  const pathname = path.replace(/\{(\w+)\}/g, (_match, name) => encodeUrlValue(params[name]));
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
  );
  const payload = JSON.stringify(body)?.replace(`"${OVERFLOWING_NUMBER}"`, OVERFLOWING_NUMBER);
  return { url: `${pathname}?${queryPairs.join('&')}`, payload, contentType: payload && JSON_TYPE };
}

/** Each request differs from `validInput` in one part, so it gets as far into the server as it can. */
export function* generateRequests(
  path: string,
  { parameters = [], requestBody }: Operation,
  validInput: RequestInput,
): Generator<GeneratedRequest> {
  resetSamples();
  for (const { in: location, name, schema } of parameters) {
    const part = location === 'path' ? 'params' : 'query';
    for (const value of [...listWrongValues({ type: 'string', ...schema }), ['a', 'b']]) {
      const input = { ...validInput, [part]: { ...validInput[part], [name]: value } };
      yield { description: describeReplacement(name, value), ...createRequest(path, input) };
    }
  }

  const bodySchema = requestBody?.content[JSON_TYPE].schema;
  for (const mutation of bodySchema ? listMutations(bodySchema, () => validInput.body) : []) {
    yield {
      description: describeReplacement(`body${mutation.path}`, mutation.replacement),
      ...createRequest(path, { ...validInput, body: mutation.createValue() }),
    };
  }

  for (const malformedBody of requestBody ? MALFORMED_BODIES : UNREADABLE_BODIES) {
    yield { ...createRequest(path, validInput), contentType: JSON_TYPE, ...malformedBody };
  }
}

/** A seeded sample in the original order, or every request when TEST_ALL_BAD_INPUT is set. */
export function sampleRequests(requests: GeneratedRequest[]): GeneratedRequest[] {
  if (process.env.TEST_ALL_BAD_INPUT) return requests;
  const length = Math.ceil(requests.length * SAMPLE_FRACTION);
  return drawSamples(fc.subarray(requests, { minLength: length, maxLength: length }))[0];
}
