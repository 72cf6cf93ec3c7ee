import { MIN_POOL_SIZE, SHORTAGE_MESSAGE, type Constraint } from '@tracker/core/discover';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, spacing } from '../../../ui/index.ts';

interface PoolShortageProps {
  causes: Constraint[];
  isList: boolean;
  onLift: (constraint: Constraint) => void;
}

const CAUSE_TEXTS: Record<Constraint, { message: string; actionLabel: string }> = {
  type: { message: 'Too few are of this type.', actionLabel: 'Allow any type' },
  runtime: { message: 'Too few fit the runtime limit.', actionLabel: 'Allow any length' },
  availability: {
    message: 'Too few are on your streaming services or servers.',
    actionLabel: 'Allow any service',
  },
  recent_spins: {
    message: 'Picks of the last 7 days are left out.',
    actionLabel: 'Include recent picks',
  },
};

export function PoolShortage({ causes, isList, onLift }: PoolShortageProps): ReactElement {
  if (causes.length === 0) {
    const subject = isList ? 'This list' : 'The roulette';
    return (
      <EmptyState
        icon="dices"
        title={SHORTAGE_MESSAGE}
        message={`${subject} needs at least ${MIN_POOL_SIZE} released films or series to pick from.`}
        action={{ label: 'Find titles', onPress: () => router.dismissTo('/search') }}
      />
    );
  }
  const message = causes.map((cause) => CAUSE_TEXTS[cause].message).join(' ');
  return (
    <EmptyState icon="dices" title={SHORTAGE_MESSAGE} message={message}>
      <Column gap="sm" style={styles.actions}>
        {causes.map((cause) => (
          <Button
            key={cause}
            label={CAUSE_TEXTS[cause].actionLabel}
            size="small"
            onPress={() => onLift(cause)}
          />
        ))}
        {causes.includes('availability') && (
          <Button
            label="Choose my services"
            variant="ghost"
            size="small"
            onPress={() => router.push('/settings/services')}
          />
        )}
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.md } });
