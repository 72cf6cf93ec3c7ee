import type { List } from '@tracker/core/library';
import { getMemberLists } from '@tracker/core/lists';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, Icon, Row, Screen, spacing, Text } from '../../ui/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { useMemberRecord } from '../sync/index.ts';
import { AddTitlesSheet } from './AddTitlesSheet.tsx';
import { useListContent } from './list-hooks.ts';
import { describeList } from './list-text.ts';
import { ListMenu } from './ListMenu.tsx';
import { ListOrderEditor } from './ListOrderEditor.tsx';
import { ListTitles } from './ListTitles.tsx';

function ExistingListScreen({ listId, list }: { listId: string; list: List }): ReactElement {
  const content = useListContent(listId);
  const [mode, setMode] = useState<'viewing' | 'adding' | 'reordering'>('viewing');
  const titleCount = content.titles.length;
  const addAction = { label: 'Add titles', onPress: () => setMode('adding') };
  const resumeViewing = (): void => setMode('viewing');

  if (mode === 'reordering' && titleCount > 0) {
    const doneButton = <Button label="Done" size="small" onPress={resumeViewing} />;
    return (
      <Screen title={list.name} isScrollable={false} onBack={resumeViewing} actions={doneButton}>
        <ListOrderEditor content={content} />
      </Screen>
    );
  }

  const buttonProps = { size: 'small', style: styles.button } as const;
  const header = (
    <Column gap="md" style={styles.header}>
      <Row gap="sm">
        <Icon name={list.is_shared ? 'users' : 'lock'} size={16} color="textMuted" />
        <Text variant="label" color="textMuted">
          {describeList(list, titleCount)}
        </Text>
      </Row>
      {titleCount === 0 ? (
        <EmptyState
          icon="list-plus"
          title="This list is empty"
          message="Add from your library, or choose Add to list on any title."
          action={addAction}
        />
      ) : (
        <Row gap="sm" isWrapping>
          <Button
            {...buttonProps}
            label="Spin"
            accessibilityLabel="Spin the roulette on this list"
            icon="dices"
            onPress={() => router.push(`/roulette?list=${listId}`)}
          />
          <Button
            {...buttonProps}
            label="Add"
            accessibilityLabel={addAction.label}
            icon="plus"
            variant="secondary"
            onPress={addAction.onPress}
          />
          <Button
            {...buttonProps}
            label="Reorder"
            icon="arrow-up-down"
            variant="secondary"
            isDisabled={titleCount < 2}
            onPress={() => setMode('reordering')}
          />
        </Row>
      )}
    </Column>
  );
  return (
    <Screen
      title={list.name}
      backHref="/lists"
      isScrollable={false}
      actions={<ListMenu listId={listId} list={list} isEmpty={titleCount === 0} />}
    >
      <ListTitles content={content} header={header} />
      {mode === 'adding' && <AddTitlesSheet listId={listId} onClose={resumeViewing} />}
    </Screen>
  );
}

export function ListScreen({ listId }: { listId: string }): ReactElement {
  const list = getMemberLists(useMemberRecord()).find(({ id }) => id === listId);
  if (list) return <ExistingListScreen listId={listId} list={list} />;
  return (
    <Screen title="List" backHref="/lists">
      <FirstSyncGate>
        <EmptyState
          icon="list"
          title="List not found"
          message="It may have been deleted."
          action={{ label: 'See your lists', onPress: () => router.dismissTo('/lists') }}
        />
      </FirstSyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
