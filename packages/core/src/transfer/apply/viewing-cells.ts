import type { CellMap, Viewing } from '../../library/index.ts';
import { hashText } from '../hash-text.ts';
import { createImportedCell, fillCellMap } from './fill-cells.ts';
import { combineViewings, createViewingIdResolver } from './item-viewings.ts';

/**
 * The cells that add `viewings` to `storedCells`, with one viewing per day. Undefined when none is new.
 *
 * A note that its day's viewing cannot take, because the member logged that day, becomes an undated
 * row under the note's hash. Otherwise that id gets a cleared cell as a marker, so that a second
 * run does not restore a note that the member has edited or deleted since.
 */
export function fillViewingCells(
  storedCells: CellMap<Viewing>,
  viewings: Record<string, Viewing>,
  { source, isOwnExport }: { source: number; isOwnExport: boolean },
): CellMap<Viewing> | undefined {
  const resolveViewingId = createViewingIdResolver(storedCells);
  const entries = Object.entries(viewings).map(([viewingId, viewing]): [string, Viewing] => [
    resolveViewingId(viewingId, viewing.viewed_on),
    viewing,
  ]);
  const cells = fillCellMap(storedCells, entries, source, combineViewings) ?? {};

  for (const [viewingId, { viewed_on, note }] of Object.entries(viewings)) {
    if (viewed_on === null || note === null) continue;
    const noteId = hashText(note);
    // Our own export keeps each viewing's id, which does the work of a marker.
    if (storedCells[noteId] || (isOwnExport && storedCells[viewingId])) continue;
    const dayId = resolveViewingId(viewingId, viewed_on);
    const isNoteStored = (cells[dayId] ?? storedCells[dayId])?.value?.note?.includes(note);
    if (!isNoteStored) {
      cells[noteId] = createImportedCell({ viewed_on: null, rating: null, note }, source);
    } else if (!isOwnExport) {
      cells[noteId] ??= createImportedCell<Viewing>(null, source);
    }
  }
  return Object.keys(cells).length > 0 ? cells : undefined;
}
