import type { TrackedTitle } from '@tracker/core/catalogue';
import type { Status } from '@tracker/core/library';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/index.ts';
import { EntryMenu } from '../editing/EntryMenu.tsx';
import { RemovalDialog, useEntryRemoval } from '../editing/RemovalDialog.tsx';

export const MENU_STATUSES: Status[] = ['paused', 'dropped'];

export function TitleMenuButton({ title }: { title: TrackedTitle }): ReactElement {
  const { requestRemoval, dialogProps } = useEntryRemoval();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View>
      <IconButton
        label="More options"
        icon="ellipsis"
        variant="secondary"
        onPress={() => setIsMenuOpen(true)}
      />
      <EntryMenu
        title={title}
        statuses={MENU_STATUSES}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onRemove={requestRemoval}
      />
      <RemovalDialog {...dialogProps} />
    </View>
  );
}
