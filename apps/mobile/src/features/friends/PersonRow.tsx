import { formatResendDelay, type Person, type Relationship } from '@tracker/core/friends';
import type { ReactElement } from 'react';
import { MemberRow } from './MemberRow.tsx';
import { RelationshipButtons } from './RelationshipButtons.tsx';

export function describeRelationship(relationship: Relationship): string | undefined {
  switch (relationship.kind) {
    case 'friend':
      return 'Your friend';
    case 'request_received':
      return 'Wants to be friends';
    case 'request_sent':
      return 'Request pending';
    case 'declined':
      return formatResendDelay(relationship.resend_in_days);
    default:
      return undefined;
  }
}

export function PersonRow({ person }: { person: Person }): ReactElement {
  return (
    <MemberRow
      member={person}
      caption={describeRelationship(person.relationship)}
      // The key resets the buttons' pending state when a list recycles this row.
      trailing={<RelationshipButtons key={person.id} person={person} />}
    />
  );
}
