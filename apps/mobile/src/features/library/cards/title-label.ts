import type { TitleSummary } from '@tracker/core/catalogue';
import { getStatusLabel, type LibraryEntry } from '@tracker/core/library';
import { TITLE_TYPE_DISPLAY } from '../../../ui/index.ts';

/** A card's accessible name: "Dune, Film, 2021, Done, rated 8". */
export function getTitleLabel(
  title: TitleSummary,
  entry: LibraryEntry | undefined,
  isHeld: boolean,
  caption?: string,
): string {
  return [
    title.title,
    TITLE_TYPE_DISPLAY[title.type].label,
    title.year,
    title.authors[0],
    entry && getStatusLabel(entry.status, title.type),
    entry?.rating && `rated ${entry.rating}`,
    isHeld && 'on my servers',
    caption,
  ]
    .filter(Boolean)
    .join(', ');
}
