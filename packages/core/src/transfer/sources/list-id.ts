import { hashText } from '../hash-text.ts';

/**
 * A version 8 uuid that depends only on `name`. A second run therefore finds the list that the
 * first one made, also after the member has renamed or deleted it.
 */
export function createListId(name: string): string {
  const digits = [1, 2, 3, 4].map((seed) => hashText(`${seed}:${name.toLowerCase()}`)).join('');
  return digits.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-8$3-8$4-$5');
}
