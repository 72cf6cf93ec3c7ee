import { mapValues } from 'es-toolkit';
import type { Cell, CellMap, MemberRecord, TitleRecord } from '../library/index.ts';

type PackedCell = [value: unknown, stamp: number, source?: number | null];
type RecordField = string | number | Cell<unknown> | CellMap<unknown>;
type PackedField = string | number | PackedCell | Record<string, PackedCell>;

/** A record with each cell as a tuple, which is a third smaller as JSON. A null field is absent. */
export type PackedRecord<Unpacked> = { [Field in keyof Unpacked]: PackedField | null };

function isCell(field: Cell<unknown> | CellMap<unknown>): field is Cell<unknown> {
  return typeof field.stamp === 'number';
}

function packCell({ value, stamp, source }: Cell<unknown>): PackedCell {
  return source ? [value, stamp, source] : [value, stamp];
}

function unpackCell([value, stamp, source]: PackedCell): Cell<unknown> {
  return source ? { value, stamp, source } : { value, stamp };
}

function packField(field: RecordField): PackedField {
  if (typeof field !== 'object') return field;
  return isCell(field) ? packCell(field) : mapValues(field, packCell);
}

function unpackField(field: PackedField): RecordField {
  if (typeof field !== 'object') return field;
  return Array.isArray(field) ? unpackCell(field) : mapValues(field, unpackCell);
}

export function packRecord<Unpacked extends TitleRecord | MemberRecord>(
  record: Unpacked,
): PackedRecord<Unpacked> {
  return mapValues(record, (field) => packField(field as RecordField));
}

export function unpackRecord<Unpacked extends TitleRecord | MemberRecord>(
  packedRecord: PackedRecord<Unpacked>,
): Unpacked {
  const record: Record<string, RecordField> = {};
  for (const name in packedRecord) {
    const field = packedRecord[name];
    if (field !== null) record[name] = unpackField(field);
  }
  return record as Unpacked;
}
