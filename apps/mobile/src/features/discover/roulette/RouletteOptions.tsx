import type { RouletteRequest } from '@tracker/core/discover';
import { useState, type ReactElement } from 'react';
import {
  Card,
  Chip,
  Column,
  formatCount,
  formatRuntime,
  OptionSheet,
  Row,
  SegmentedControl,
  SwitchRow,
  type Option,
} from '../../../ui/index.ts';
import { FriendPickerSheet } from './FriendPickerSheet.tsx';

interface RouletteOptionsProps {
  request: RouletteRequest;
  onChange: (request: RouletteRequest) => void;
}

const TYPE_OPTIONS: Option<RouletteRequest['type']>[] = [
  { value: 'film', label: 'Film' },
  { value: 'series', label: 'Series' },
  { value: 'any', label: 'Any' },
];

function formatRuntimeLimit(minutes: number | null): string {
  return minutes === null ? 'Any length' : `Up to ${formatRuntime(minutes)}`;
}

const RUNTIME_OPTIONS = [null, 30, 45, 60, 90, 120, 150, 180].map((value) => ({
  value,
  label: formatRuntimeLimit(value),
}));

export function RouletteOptions({ request, onChange }: RouletteOptionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'runtime' | 'friends'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const runtimeLabel = formatRuntimeLimit(request.max_runtime_min);
  const friendCount = request.friend_ids.length;
  const groupLabel = friendCount === 0 ? 'Just me' : `Me and ${formatCount(friendCount, 'friend')}`;
  return (
    <Column gap="sm">
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={request.type}
        onChange={(type) => onChange({ ...request, type })}
      />
      <Row gap="sm" justify="center" isWrapping>
        <Chip
          role="button"
          label={runtimeLabel}
          accessibilityLabel={`Maximum runtime: ${runtimeLabel}`}
          icon="clock"
          trailingIcon="chevron-down"
          isSelected={request.max_runtime_min !== null}
          onPress={() => setOpenSheet('runtime')}
        />
        <Chip
          role="button"
          label={groupLabel}
          accessibilityLabel={`Who is watching: ${groupLabel}`}
          icon="users"
          trailingIcon="chevron-down"
          isSelected={friendCount > 0}
          onPress={() => setOpenSheet('friends')}
        />
      </Row>
      <Card variant="rows">
        <SwitchRow
          label="Available to me"
          subtitle="On my streaming services or servers"
          isChecked={request.is_available_only}
          onChange={(isChecked) => onChange({ ...request, is_available_only: isChecked })}
        />
      </Card>
      <OptionSheet
        title="Maximum runtime of a film or episode"
        isOpen={openSheet === 'runtime'}
        onClose={closeSheet}
        options={RUNTIME_OPTIONS}
        value={request.max_runtime_min}
        onChange={(minutes) => onChange({ ...request, max_runtime_min: minutes })}
      />
      <FriendPickerSheet
        isOpen={openSheet === 'friends'}
        onClose={closeSheet}
        selectedIds={request.friend_ids}
        onChange={(friendIds) => onChange({ ...request, friend_ids: friendIds })}
      />
    </Column>
  );
}
