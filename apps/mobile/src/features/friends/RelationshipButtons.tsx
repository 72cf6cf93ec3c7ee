import type { Person, Relationship } from '@tracker/core/friends';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../platform/connectivity.ts';
import { Button, Row } from '../../ui/index.ts';
import { useChangeRelationship, type RelationshipChange } from './mutations.ts';

interface ButtonDefinition {
  change: RelationshipChange;
  label: string;
  variant: 'primary' | 'secondary';
}

const BUTTONS_BY_KIND: Partial<Record<Relationship['kind'], ButtonDefinition[]>> = {
  none: [{ change: 'request', label: 'Add friend', variant: 'primary' }],
  request_sent: [{ change: 'cancel', label: 'Cancel request', variant: 'secondary' }],
  request_received: [
    { change: 'accept', label: 'Accept', variant: 'primary' },
    { change: 'decline', label: 'Decline', variant: 'secondary' },
  ],
};

export function RelationshipButtons({ person }: { person: Person }): ReactElement | null {
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: pendingChange } = useChangeRelationship(person);
  const buttons = BUTTONS_BY_KIND[person.relationship.kind];
  if (!buttons) return null;
  return (
    <Row gap="sm" isWrapping>
      {buttons.map(({ change, label, variant }) => (
        <Button
          key={change}
          label={label}
          accessibilityLabel={`${label}, @${person.handle}`}
          variant={variant}
          size="small"
          isBusy={isPending && pendingChange === change}
          isDisabled={isPending || !isOnline}
          onPress={() => mutate(change)}
        />
      ))}
    </Row>
  );
}
