import { createExample, listWrongTexts, listWrongValues, type Schema } from './schema-values.ts';

const UNBOUNDED_ITEM_COUNT = 2_000;

type ValueFactory = () => unknown;

/** A valid value with one part replaced. */
export interface Mutation {
  path: string;
  replacement: unknown;
  createValue: ValueFactory;
}

function createReplacement(replacement: unknown): Mutation {
  return { path: '', replacement, createValue: () => replacement };
}

/** Mutates the property or item `key`. It is added first if the valid value lacks it. */
function listChildMutations(schema: Schema, key: string, createParent: ValueFactory): Mutation[] {
  const copyParent = () => structuredClone(createParent()) as Record<string, unknown>;
  const createChild = () => copyParent()[key] ?? createExample(schema, key);
  return listMutations(schema, createChild).map(({ path, replacement, createValue }) => ({
    path: `.${key}${path}`,
    replacement,
    createValue: () => Object.assign(copyParent(), { [key]: createValue() }),
  }));
}

function listArrayMutations(schema: Schema, createValid: ValueFactory): Mutation[] {
  const { items, maxItems = UNBOUNDED_ITEM_COUNT } = schema;
  if (!items) return [];
  const item = (createValid() as unknown[])[0] ?? createExample(items);
  const repetitions = [2, maxItems, maxItems + 1].map((length) => Array(length).fill(item));
  return [...repetitions.map(createReplacement), ...listChildMutations(items, '0', createValid)];
}

function listRecordMutations(schema: Schema, createValid: ValueFactory): Mutation[] {
  const { propertyNames: keySchema, additionalProperties: valueSchema } = schema;
  if (!keySchema || !valueSchema) return [];
  const records = listWrongTexts(keySchema).map((key) => ({ [key]: createExample(valueSchema) }));
  return [
    ...records.map(createReplacement),
    ...listChildMutations(valueSchema, String(createExample(keySchema)), createValid),
  ];
}

/** Covers every part that `schema` describes, optional properties and union variants included. */
export function listMutations(schema: Schema, createValid: ValueFactory): Mutation[] {
  const variants = (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== 'null');
  if (variants?.length === 1) return listMutations(variants[0], createValid);
  if (variants)
    return variants.flatMap((variant) => listMutations(variant, () => createExample(variant)));
  return [
    ...listWrongValues(schema).map(createReplacement),
    ...listArrayMutations(schema, createValid),
    ...listRecordMutations(schema, createValid),
    ...Object.entries(schema.properties ?? schema.prefixItems ?? {}).flatMap(([key, child]) =>
      listChildMutations(child, key, createValid),
    ),
  ];
}
