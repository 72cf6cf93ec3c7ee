import type { LocalDate } from '@tracker/core/common';

export interface DateInputProps {
  label: string;
  /** A browser's field reports an empty string while its date is incomplete. */
  value: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  /** A date typed in a browser can lie outside the limits. */
  onChange: (date: LocalDate) => void;
}
