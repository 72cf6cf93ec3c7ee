import fc from 'fast-check';

/** The part of JSON Schema that the OpenAPI document uses. */
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  prefixItems?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  propertyNames?: Schema;
  additionalProperties?: Schema;
  anyOf?: Schema[];
  oneOf?: Schema[];
}

/** Sent without its quotes: valid JSON that parses to Infinity. */
export const OVERFLOWING_NUMBER = '1e999';

const UNBOUNDED_LENGTH = 20_000;
const SAMPLE_COUNT = 2;

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}];
const WRONG_NUMBERS = [-1, 0, 1.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, 5e-324, OVERFLOWING_NUMBER];
const WRONG_TEXTS = ['', '  ', 'a\0b', 'a\ud800', `%_'"{,$1\\`, '..', '__proto__', 'constructor'];
const WRONG_DATES = ['0000-01-01', '9999-12-31', '2023-02-29'];
const WRONG_IDS = ['film:0', `series:${'9'.repeat(20)}`, 'book:..', '9'.repeat(20)];

const EXAMPLES_BY_FORMAT: Record<string, string> = {
  uuid: '11111111-1111-4111-8111-111111111111',
  date: '2024-03-01',
  email: 'member@example.org',
};

let sampleIndex = 0;
let latestStamp = 0;

/** Makes the values that follow depend only on TEST_SEED, so that one test can be run alone. */
export function resetSamples() {
  sampleIndex = 0;
  latestStamp = Date.now();
}

export function drawSamples<Value>(arbitrary: fc.Arbitrary<Value>): Value[] {
  const seed = (fc.readConfigureGlobal().seed ?? 0) * 100_000 + sampleIndex++;
  return fc.sample(arbitrary, { seed, numRuns: SAMPLE_COUNT });
}

function drawMatchingTexts({ pattern, format }: Schema): string[] {
  // fast-check cannot generate text for a lookahead, which the e-mail pattern has.
  if (!pattern || format === 'email') return [];
  return drawSamples(fc.stringMatching(new RegExp(pattern)));
}

/** A value that `schema` accepts, with only its required properties. */
export function createExample(schema: Schema, propertyName?: string): unknown {
  const variant = (schema.anyOf ?? schema.oneOf)?.[0];
  if (variant) return createExample(variant);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  // A cell with an old stamp would lose the merge, and never reach the database.
  if (propertyName === 'stamp') return ++latestStamp;
  const { properties = {}, required = [], items = {} } = schema;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        required.map((name) => [name, createExample(properties[name], name)]),
      );
    case 'array':
      return (schema.prefixItems ?? Array(schema.minItems ?? 0).fill(items)).map((item) =>
        createExample(item),
      );
    case 'string':
      return (
        EXAMPLES_BY_FORMAT[schema.format ?? ''] ??
        drawMatchingTexts(schema)[0] ??
        'a'.repeat(schema.minLength ?? 1)
      );
    case 'boolean':
      return true;
    default:
      return schema.minimum ?? (schema.exclusiveMinimum ?? 0) + 1;
  }
}

export function listWrongTexts(schema: Schema): string[] {
  const { maxLength = UNBOUNDED_LENGTH } = schema;
  if (schema.enum) return ['', '__proto__', ...schema.enum.slice(0, 5).map(String)];
  return [
    ...WRONG_TEXTS,
    ...(schema.format === 'date' ? WRONG_DATES : WRONG_IDS),
    'a'.repeat(maxLength + 1),
    // Unicode normalisation expands this character to 18.
    '\ufdfa'.repeat(Math.min(maxLength, UNBOUNDED_LENGTH)),
    ...drawSamples(fc.string({ unit: 'binary' })),
    ...drawMatchingTexts(schema),
  ];
}

/** Values of other types, values past each limit, and valid values at each limit. */
export function listWrongValues(schema: Schema): unknown[] {
  const values = [...WRONG_TYPES, ...drawSamples(fc.jsonValue())];
  if (schema.type === 'string') return [...values, ...listWrongTexts(schema)];
  if (schema.type !== 'number' && schema.type !== 'integer') return values;
  const { minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE } = schema;
  return [...values, ...WRONG_NUMBERS, minimum - 1, minimum, maximum + 1, maximum];
}
