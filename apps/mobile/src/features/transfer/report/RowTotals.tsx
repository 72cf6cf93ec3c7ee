import type { ImportOutcome, ImportRecord } from '@tracker/core/transfer';
import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  Divider,
  formatCount,
  formatNumber,
  Icon,
  Row,
  Section,
  Text,
  type ColorName,
  type IconName,
} from '../../../ui/index.ts';

interface TotalDisplay {
  label: string;
  icon: IconName;
  color: ColorName;
}

const OUTCOME_DISPLAYS: (TotalDisplay & { outcome: ImportOutcome })[] = [
  { outcome: 'imported', label: 'Imported', icon: 'circle-check', color: 'success' },
  { outcome: 'already_there', label: 'Already there', icon: 'check-check', color: 'textMuted' },
  { outcome: 'needs_review', label: 'Needs review', icon: 'circle-alert', color: 'accentText' },
  { outcome: 'skipped', label: 'Skipped', icon: 'ban', color: 'textMuted' },
  { outcome: 'pending', label: 'Still to match', icon: 'clock', color: 'textMuted' },
];

function TotalRow({ label, icon, color, count }: TotalDisplay & { count: number }): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${formatCount(count, 'row')}`} gap="md">
      <Icon name={icon} size={20} color={count > 0 ? color : 'textMuted'} />
      <Column isFlexible>
        <Text color={count > 0 ? 'text' : 'textMuted'}>{label}</Text>
      </Column>
      <Text variant="strong" color={count > 0 ? 'text' : 'textMuted'}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

export function RowTotals({ record }: { record: ImportRecord }): ReactElement {
  const counts = record.row_counts;
  const displays = OUTCOME_DISPLAYS.filter(
    ({ outcome }) => outcome !== 'pending' || counts.pending > 0,
  );
  return (
    <Section title="Every row" subtitle="A title can have several: a rating, viewings, episodes">
      <Card>
        {displays.map(({ outcome, ...display }) => (
          <TotalRow key={outcome} {...display} count={counts[outcome]} />
        ))}
        <Divider />
        <TotalRow
          label="Total"
          icon="file-text"
          color="textMuted"
          count={sum(Object.values(counts))}
        />
      </Card>
    </Section>
  );
}
