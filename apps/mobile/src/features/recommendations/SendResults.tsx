import type { Friend } from '@tracker/core/account';
import type { SendResult } from '@tracker/core/recommendations';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Column, formatList, Icon, Row, Text } from '../../ui/index.ts';

interface SendResultsProps {
  results: SendResult[];
  friends: Friend[];
}

/** One line per outcome, naming the friends it applies to. */
export function SendResults({ results, friends }: SendResultsProps): ReactElement {
  return (
    <Column role="alert" gap="sm">
      {uniqBy(results, ({ outcome }) => outcome).map(({ outcome, message }) => {
        const names = friends
          .filter(({ id }) =>
            results.some((result) => result.friend_id === id && result.outcome === outcome),
          )
          .map((friend) => friend.display_name);
        const isSent = outcome === 'sent';
        return (
          <Row key={outcome} gap="md">
            <Icon
              name={isSent ? 'circle-check' : 'circle-alert'}
              color={isSent ? 'success' : 'danger'}
            />
            <Column isFlexible>
              <Text variant="label">{message}</Text>
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {formatList(names)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
