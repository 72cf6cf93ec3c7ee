import type { ReactElement } from 'react';
import { Chip } from './Chip.tsx';
import { Row } from './Flex.tsx';
import { HorizontalScroller } from './PosterLayouts.tsx';
import type { Option } from './SegmentedControl.tsx';

interface ChipPickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among more options than a SegmentedControl holds. It scrolls sideways. */
export function ChipPicker<Value>({
  label,
  options,
  value,
  onChange,
}: ChipPickerProps<Value>): ReactElement {
  return (
    <HorizontalScroller>
      <Row role="radiogroup" aria-label={label} gap="sm">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </HorizontalScroller>
  );
}
