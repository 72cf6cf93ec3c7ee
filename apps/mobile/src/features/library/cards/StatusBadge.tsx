import { getStatusLabel, type LibraryEntry } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/index.ts';
import { STATUS_DISPLAY } from '../status-display.ts';

export function StatusBadge({ entry: { status, title } }: { entry: LibraryEntry }): ReactElement {
  return <Badge {...STATUS_DISPLAY[status]} label={getStatusLabel(status, title.type)} />;
}
