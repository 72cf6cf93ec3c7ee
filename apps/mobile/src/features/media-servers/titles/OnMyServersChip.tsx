import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Chip } from '../../../ui/index.ts';
import { HELD_TITLES_KEY, useServerLinks } from '../queries.ts';
import { useHeldTitleKeys } from './held-title-hooks.ts';

interface OnMyServersChipProps {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** A filter toggle. Renders nothing for a member without a server. */
export function OnMyServersChip({
  isSelected,
  onChange,
}: OnMyServersChipProps): ReactElement | null {
  const queryClient = useQueryClient();
  const linkCount = useServerLinks().data?.length ?? 0;
  // Offline, the links are unknown but the saved keys still filter.
  const heldTitleCount = useHeldTitleKeys().size;
  if (linkCount === 0 && heldTitleCount === 0 && !isSelected) return null;

  function toggleFilter(): void {
    onChange(!isSelected);
    // Titles that the backend cached since the last read can match items too.
    if (!isSelected) void queryClient.invalidateQueries({ queryKey: HELD_TITLES_KEY });
  }

  return (
    <Chip label="On my servers" icon="server" isSelected={isSelected} onPress={toggleFilter} />
  );
}
