import type { ReactElement } from 'react';
import { LibraryLinks, LibraryScreen, type LibraryLink } from '../../../features/library/index.ts';

const LINKS: LibraryLink[] = [
  { label: 'Diary', icon: 'notebook-pen', href: '/diary' },
  { label: 'Lists', icon: 'list', href: '/lists' },
  { label: 'Calendar', icon: 'calendar-days', href: '/calendar' },
];

export default function LibraryRoute(): ReactElement {
  return <LibraryScreen links={<LibraryLinks links={LINKS} />} />;
}
