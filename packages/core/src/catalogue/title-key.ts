import { z } from 'zod';

export const TITLE_TYPES = ['film', 'series', 'book'] as const;
export const titleTypeSchema = z.enum(TITLE_TYPES);
export type TitleType = z.infer<typeof titleTypeSchema>;

/** A type and the source's id: `film:438631`, `series:1396` or `book:OL893415W`. */
export type TitleKey = string;

export const titleKeySchema = z
  .string()
  .regex(
    /^(?:(?:film|series):[1-9]\d{0,9}|book:[A-Za-z0-9]{1,32})$/,
    'Expected a title key such as film:438631',
  );

export function createTitleKey(type: TitleType, sourceId: string | number): TitleKey {
  return `${type}:${sourceId}`;
}

export function getTitleType(titleKey: TitleKey): TitleType {
  return titleKey.slice(0, titleKey.indexOf(':')) as TitleType;
}

export function getSourceId(titleKey: TitleKey): string {
  return titleKey.slice(titleKey.indexOf(':') + 1);
}
