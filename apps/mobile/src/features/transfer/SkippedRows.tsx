import type { SkipGroup } from '@tracker/core/transfer';
import { useState, type ReactElement } from 'react';
import { Card, Column, formatCount, joinDetails, Section, Text } from '../../ui/index.ts';

const COLLAPSED_GROUP_COUNT = 4;

export function SkippedRows({ groups }: { groups: SkipGroup[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (groups.length === 0) return null;
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  const expandAction = { label: 'Show all', onPress: () => setIsExpanded(true) };
  return (
    <Section
      title="Skipped rows"
      action={shownGroups.length < groups.length ? expandAction : undefined}
    >
      <Card>
        {shownGroups.map(({ reason, row_count, example }, index) => (
          <Column key={index}>
            <Text>{reason}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails([
                formatCount(row_count, 'row'),
                example && row_count > 1 ? `such as ${example}` : example,
              ])}
            </Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
