import { TITLE_TYPES, type TitleType } from '@tracker/core/catalogue';
import { getStatusLabel, STATUSES, type LibrarySort, type Status } from '@tracker/core/library';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Column,
  formatCount,
  HorizontalScroller,
  OptionSheet,
  SegmentedControl,
  spacing,
  Text,
  TITLE_TYPE_DISPLAY,
  type IconName,
  type Option,
} from '../../../ui/index.ts';
import { OnMyServersChip } from '../../media-servers/index.ts';
import { updateLibraryView, useLibraryViewStore } from './library-view-store.ts';

const TYPE_OPTIONS: Option<TitleType | null>[] = [
  { value: null, label: 'All' },
  ...TITLE_TYPES.map((type) => ({ value: type, label: TITLE_TYPE_DISPLAY[type].pluralLabel })),
];

const SORT_OPTIONS: Option<LibrarySort>[] = [
  { value: 'added', label: 'Date added' },
  { value: 'rating', label: 'Rating' },
  { value: 'title', label: 'Title' },
];

interface OptionChipProps<Value> {
  title: string;
  icon?: IconName;
  isHighlighted?: boolean;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionChip<Value>({
  icon,
  isHighlighted,
  ...sheetProps
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <View>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        trailingIcon={icon ? undefined : 'chevron-down'}
        isSelected={isHighlighted}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

export function LibraryFilters({ matchCount }: { matchCount: number }): ReactElement {
  const view = useLibraryViewStore();
  const statusOptions: Option<Status | null>[] = [
    { value: null, label: 'Any status' },
    ...STATUSES.map((status) => ({
      value: status,
      label: getStatusLabel(status, view.type ?? undefined),
    })),
  ];
  return (
    <Column gap="xs">
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={view.type}
        onChange={(type) => updateLibraryView({ type })}
      />
      <HorizontalScroller gap="sm">
        <OptionChip
          title="Status"
          isHighlighted={view.status !== null}
          options={statusOptions}
          value={view.status}
          onChange={(status) => updateLibraryView({ status })}
        />
        <OptionChip
          title="Sort by"
          icon="arrow-up-down"
          options={SORT_OPTIONS}
          value={view.sort}
          onChange={(sort) => updateLibraryView({ sort })}
        />
        <OnMyServersChip
          isSelected={view.isOnMyServersOnly}
          onChange={(isOnMyServersOnly) => updateLibraryView({ isOnMyServersOnly })}
        />
        <Text aria-live="polite" variant="caption" color="textMuted" style={styles.count}>
          {formatCount(matchCount, 'title')}
        </Text>
      </HorizontalScroller>
    </Column>
  );
}

const styles = StyleSheet.create({ count: { alignSelf: 'center', marginLeft: spacing.xs } });
