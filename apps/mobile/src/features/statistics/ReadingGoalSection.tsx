import type { LocalDate } from '@tracker/core/common';
import { MAX_READING_GOAL } from '@tracker/core/library';
import { getExpectedBookCount, getReadingGoal, setReadingGoal } from '@tracker/core/statistics';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  formatCount,
  formatNumber,
  ListRow,
  NumberSheet,
  Row,
  Section,
  showUndoToast,
  Text,
} from '../../ui/index.ts';
import { useLibraryEditor, useMemberRecord, useToday } from '../sync/index.ts';
import { GoalRing } from './GoalRing.tsx';

interface ReadingGoalSectionProps {
  year: number;
  /** Books finished in `year`, rereads included. */
  bookCount: number;
}

function describePace(
  { year, bookCount }: ReadingGoalSectionProps,
  goal: number,
  today: LocalDate,
): string {
  if (bookCount >= goal) return 'Goal reached';
  if (!today.startsWith(String(year))) return `${formatCount(goal - bookCount, 'book')} short`;
  const lead = bookCount - getExpectedBookCount(goal, today);
  if (lead === 0) return 'On schedule';
  return `${formatCount(Math.abs(lead), 'book')} ${lead > 0 ? 'ahead of' : 'behind'} schedule`;
}

/** A past year shows its goal only if it had one. */
export function ReadingGoalSection(props: ReadingGoalSectionProps): ReactElement | null {
  const { year, bookCount } = props;
  const today = useToday();
  const { editMember } = useLibraryEditor();
  const goal = getReadingGoal(useMemberRecord(), year);
  const [isEditing, setIsEditing] = useState(false);
  if (goal === null && !today.startsWith(String(year))) return null;

  function removeGoal(): void {
    setIsEditing(false);
    const undoEdit = editMember((context) => setReadingGoal(context, year, null));
    showUndoToast('Reading goal removed', undoEdit);
  }

  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit reading goal',
    onPress: () => setIsEditing(true),
  };
  return (
    <Section title="Reading goal" action={goal === null ? undefined : editAction}>
      {goal === null ? (
        <Card variant="rows">
          <ListRow
            icon="flag"
            title={`Set a goal for ${year}`}
            subtitle="How many books will you read?"
            onPress={editAction.onPress}
          />
        </Card>
      ) : (
        <Card>
          <Row gap="lg">
            <GoalRing percent={(100 * bookCount) / goal} />
            <Column isFlexible>
              <Text variant="title">{`${formatNumber(bookCount)} of ${formatCount(goal, 'book')}`}</Text>
              <Text color="textMuted">{describePace(props, goal, today)}</Text>
            </Column>
          </Row>
        </Card>
      )}
      {isEditing && (
        <NumberSheet
          title={`Reading goal for ${year}`}
          label="Books to read"
          submitLabel="Save goal"
          initialValue={goal}
          maxValue={MAX_READING_GOAL}
          onSubmit={(count) => editMember((context) => setReadingGoal(context, year, count))}
          onClose={() => setIsEditing(false)}
          secondaryButton={
            goal !== null && <Button label="Remove goal" variant="secondary" onPress={removeGoal} />
          }
        />
      )}
    </Section>
  );
}
