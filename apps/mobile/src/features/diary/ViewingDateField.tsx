import type { LocalDate } from '@tracker/core/common';
import { getViewingDateError, MIN_VIEWING_DATE } from '@tracker/core/diary';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { Chip, Column, Row, Text } from '../../ui/index.ts';
import { useToday } from '../sync/index.ts';

interface ViewingDateFieldProps {
  label: string;
  /** Null when the date is unknown. */
  date: LocalDate | null;
  /** Also receives invalid dates, for which the field shows an error. */
  onChange: (date: LocalDate | null) => void;
}

export function ViewingDateField({ label, date, onChange }: ViewingDateFieldProps): ReactElement {
  const { DateInput } = useServices();
  const today = useToday();
  const [lastKnownDate, setLastKnownDate] = useState(today);
  const error = getViewingDateError(date, today);

  function toggleUnknown(): void {
    if (date !== null) setLastKnownDate(date);
    onChange(date === null ? lastKnownDate : null);
  }

  return (
    <Column gap="sm">
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <Row gap="sm" isWrapping>
        {date === null ? (
          <Chip label="Set a date" icon="calendar-days" onPress={toggleUnknown} />
        ) : (
          <DateInput
            label={label}
            value={date}
            minDate={MIN_VIEWING_DATE}
            maxDate={today}
            onChange={onChange}
          />
        )}
        <Chip
          label="Unknown"
          accessibilityLabel="Unknown date"
          isSelected={date === null}
          onPress={toggleUnknown}
        />
      </Row>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}
