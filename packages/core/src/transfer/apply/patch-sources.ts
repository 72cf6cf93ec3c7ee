import { getTitleType } from '../../catalogue/index.ts';
import { combineMemberCells, combineTitleCells, type CellCombiner } from '../../library/index.ts';
import type { Patch } from '../../sync/index.ts';
import { undoMemberImport, undoTitleImport } from './undo-import.ts';

/** The ids of the imports that wrote cells of the patch. */
export function listPatchSources({ title, member }: Patch): number[] {
  const sources = new Set<number>();
  const collectSource: CellCombiner = (cell) => {
    if (cell?.source !== undefined) sources.add(cell.source);
    return undefined;
  };
  if (title) combineTitleCells(title, title, collectSource);
  if (member) combineMemberCells(member, member, collectSource);
  return [...sources];
}

/** The patch without the import `source`. An entry that the member has edited keeps its privacy. */
export function undoPatchImport(source: number, { title: record, member }: Patch): Patch {
  const target = record && {
    title: { type: getTitleType(record.title_key), schedule: [] },
    record,
    memberRecord: {},
  };
  return {
    title: target && undoTitleImport(source, target, []),
    member: member && undoMemberImport(source, member, new Set(), []),
  };
}
