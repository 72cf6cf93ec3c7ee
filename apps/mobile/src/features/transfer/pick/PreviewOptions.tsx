import type { ImportOptions, ImportSummary } from '@tracker/core/transfer';
import type { ReactElement } from 'react';
import { Card, Column, formatCount, SegmentedControl, SwitchRow, Text } from '../../../ui/index.ts';

const WATCHED_ANSWERS = [
  { value: 'no', label: 'No' },
  { value: 'yes', label: 'Yes' },
] as const;

interface PreviewOptionsProps {
  summary: ImportSummary;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

function RatedSeriesQuestion({ summary, options, onChange }: PreviewOptionsProps): ReactElement {
  const count = summary.rated_series_without_episodes;
  const question = `Did you watch ${count === 1 ? 'it' : 'them'} in full?`;
  return (
    <Column gap="sm">
      <Text variant="strong">
        {formatCount(count, 'rated series comes', 'rated series come')} without episodes. {question}
      </Text>
      <SegmentedControl
        label={question}
        options={WATCHED_ANSWERS}
        value={options.are_rated_series_watched ? 'yes' : 'no'}
        onChange={(answer) => onChange({ are_rated_series_watched: answer === 'yes' })}
      />
      <Text variant="caption" color="textMuted">
        {options.are_rated_series_watched
          ? 'Every aired episode will be marked as watched.'
          : 'Imported as paused, and kept out of Continue watching.'}
      </Text>
    </Column>
  );
}

export function PreviewOptions(props: PreviewOptionsProps): ReactElement {
  const { summary, options, onChange } = props;
  return (
    <>
      {summary.rated_series_without_episodes > 0 && <RatedSeriesQuestion {...props} />}
      <Card variant="rows">
        <SwitchRow
          label="Keep new titles private"
          subtitle="Otherwise friends see them on your profile, though not in their feed"
          isChecked={options.are_new_entries_private}
          onChange={(isChecked) => onChange({ are_new_entries_private: isChecked })}
        />
        {summary.shared_lists > 0 && (
          <SwitchRow
            label={`Share ${formatCount(summary.shared_lists, 'list')} with friends again`}
            subtitle="Otherwise every imported list starts private"
            isChecked={options.is_list_sharing_restored}
            onChange={(isChecked) => onChange({ is_list_sharing_restored: isChecked })}
          />
        )}
      </Card>
    </>
  );
}
