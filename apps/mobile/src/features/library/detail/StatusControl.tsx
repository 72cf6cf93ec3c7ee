import type { TrackedTitle } from '@tracker/core/catalogue';
import { getStatusLabel, type Status } from '@tracker/core/library';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStableCallback } from '../../../platform/stable-callback.ts';
import {
  Column,
  createStylesHook,
  Icon,
  Notice,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useIsTextLarge,
} from '../../../ui/index.ts';
import { useChooseStatus } from '../editing/edit-hooks.ts';
import { STATUS_DISPLAY } from '../status-display.ts';
import { useTitleEntry } from '../title-entry.ts';
import { MENU_STATUSES, TitleMenuButton } from './TitleMenuButton.tsx';

const BUTTON_STATUSES: Status[] = ['watchlist', 'in_progress', 'done'];

interface StatusButtonProps {
  status: Status;
  label: string;
  isSelected: boolean;
  onSelect: (status: Status) => void;
}

const StatusButton = memo(function StatusButton({
  status,
  label,
  isSelected,
  onSelect,
}: StatusButtonProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const foreground = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(status)}
      style={[
        styles.button,
        isStacked && styles.stackedButton,
        isSelected && styles.selectedButton,
      ]}
    >
      <Icon name={STATUS_DISPLAY[status].icon} color={foreground} />
      <Text variant="label" align="center" style={styles.label} color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
});

export function StatusControl({ title }: { title: TrackedTitle }): ReactElement {
  const styles = useStyles();
  const entry = useTitleEntry(title);
  const chooseStatus = useChooseStatus();
  // Stable, so that an edit that keeps the status renders no button.
  const selectStatus = useStableCallback((status: Status) => chooseStatus(title, entry, status));

  return (
    <Column gap="sm">
      <Row gap="sm">
        <View role="radiogroup" aria-label="Status" style={styles.group}>
          {BUTTON_STATUSES.map((status) => (
            <StatusButton
              key={status}
              status={status}
              label={getStatusLabel(status, title.type)}
              isSelected={status === entry?.status}
              onSelect={selectStatus}
            />
          ))}
        </View>
        <TitleMenuButton title={title} />
      </Row>
      {entry && MENU_STATUSES.includes(entry.status) && (
        <Notice
          icon={STATUS_DISPLAY[entry.status].icon}
          message={`${getStatusLabel(entry.status)}. Choose a status to pick it up again.`}
        />
      )}
    </Column>
  );
}

const BUTTON_HEIGHT = 60;

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: BUTTON_HEIGHT,
    padding: spacing.xs,
    borderRadius: radii.lg,
  },
  stackedButton: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // Gives the buttons similar widths, and still lets them wrap on a narrow screen.
  label: { flexShrink: 1, minWidth: 64 },
  selectedButton: { backgroundColor: colors.accent },
}));
