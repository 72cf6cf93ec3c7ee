import type { List } from '@tracker/core/library';
import { LIST_COVER_COUNT, type MemberList } from '@tracker/core/lists';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen, ScreenList, Sheet, spacing } from '../../ui/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { useTrackedTitles } from '../sync/index.ts';
import { useCreateList, useItemsByList, useMemberLists } from './list-hooks.ts';
import { describeList } from './list-text.ts';
import { ListCard } from './ListCard.tsx';
import { ListForm } from './ListForm.tsx';

function openList(listId: string): void {
  router.push(`/lists/${listId}`);
}

export function ListsScreen(): ReactElement {
  const lists = useMemberLists();
  const itemsByList = useItemsByList();
  const titles = useTrackedTitles();
  const createList = useCreateList();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: 'New list', onPress: () => setIsCreating(true) };

  function submitList(list: List): void {
    const listId = createList(list);
    if (listId === undefined) return;
    setIsCreating(false);
    openList(listId);
  }

  function renderCard(list: MemberList): ReactElement {
    const items = itemsByList.get(list.id) ?? [];
    const coverItems = items.slice(0, LIST_COVER_COUNT);
    return (
      <View style={styles.cell}>
        <ListCard
          name={list.name}
          caption={describeList(list, items.length)}
          coverTitles={coverItems.flatMap(({ titleKey }) => titles.get(titleKey) ?? [])}
          onPress={() => openList(list.id)}
        />
      </View>
    );
  }

  return (
    <Screen
      title="Lists"
      backHref="/library"
      isScrollable={false}
      actions={lists.length > 0 && <Button {...createAction} icon="plus" size="small" />}
    >
      <ScreenList
        data={lists}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderCard(item)}
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyState
              icon="list-plus"
              title="No lists yet"
              message="Gather films, series and books in any order, for yourself or for your friends."
              action={createAction}
            />
          </FirstSyncGate>
        }
      />
      <Sheet title="New list" isOpen={isCreating} onClose={() => setIsCreating(false)}>
        <ListForm onSubmit={submitList} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: spacing.md } });
