import type { ReactElement } from 'react';
import { LibraryScreen } from '../../../features/library/index.ts';

export default function LibraryRoute(): ReactElement {
  return <LibraryScreen />;
}
