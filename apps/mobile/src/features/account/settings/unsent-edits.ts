import { formatCount } from '../../../ui/index.ts';

export interface UnsentEditsProps {
  /** Edits on this device that have not reached the backend. */
  unsentEditCount: number;
}

export function describeUnsentEdits(unsentEditCount: number): string {
  const pronoun = unsentEditCount === 1 ? 'it' : 'them';
  return `You have ${formatCount(unsentEditCount, 'unsent edit')}. This device keeps ${pronoun}, and sends ${pronoun} when you sign in here again.`;
}
