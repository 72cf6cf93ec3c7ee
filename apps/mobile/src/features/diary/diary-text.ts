import { removeUnstorableCharacters, type LocalDate } from '@tracker/core/common';
import { formatDate } from '../../ui/index.ts';

/** More than three lines of the widest row. Laying out a whole note would slow scrolling. */
const PREVIEW_LENGTH = 500;

export function formatViewingDate(date: LocalDate | null): string {
  return date === null ? 'Date unknown' : formatDate(date);
}

export function getNotePreview(note: string): string {
  return removeUnstorableCharacters(note.slice(0, PREVIEW_LENGTH)).replace(/\s+/g, ' ');
}
