import { randomUUID } from 'node:crypto';
import { saveViewing } from '@tracker/core/diary';
import type { TitleAction, Viewing } from '@tracker/core/library';

/** An action that logs a new viewing on `date`. */
export function createViewingAction(
  date: string | null,
  fields: Partial<Viewing> = {},
): TitleAction {
  const viewing = { viewed_on: date, rating: null, note: null, ...fields };
  return (context) => saveViewing(context, randomUUID(), viewing);
}
