import type { TrackedTitle } from '@tracker/core/catalogue';
import { getStatusLabel, type LibraryEntry, type Status } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '../../../ui/index.ts';
import { STATUS_DISPLAY } from '../status-display.ts';
import { useTitleEntry } from '../title-entry.ts';
import { useChooseStatus } from './edit-hooks.ts';

interface EntryMenuProps {
  title: TrackedTitle;
  statuses: readonly Status[];
  isOpen: boolean;
  onClose: () => void;
  onRemove: (entry: LibraryEntry) => void;
}

export function EntryMenu({
  title,
  statuses,
  isOpen,
  onClose,
  onRemove,
}: EntryMenuProps): ReactElement {
  const entry = useTitleEntry(title);
  const chooseStatus = useChooseStatus();
  const items: MenuItem[] = statuses.map((status) => ({
    label: getStatusLabel(status, title.type),
    subtitle: status === entry?.status ? 'Current status' : undefined,
    icon: STATUS_DISPLAY[status].icon,
    onPress: () => chooseStatus(title, entry, status),
  }));
  if (entry) {
    items.push({
      label: 'Remove from library',
      icon: 'trash',
      isDestructive: true,
      onPress: () => onRemove(entry),
    });
  }
  return <MenuSheet title={title.title} isOpen={isOpen} onClose={onClose} items={items} />;
}
