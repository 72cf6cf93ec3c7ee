import type { TrackedTitle } from '@tracker/core/catalogue';
import { useState, type ReactElement } from 'react';
import { IconButton, MenuSheet, NumberSheet, ScreenList, type MenuItem } from '../../ui/index.ts';
import type { ListContent } from './list-hooks.ts';
import { RankedTitleRow } from './RankedTitleRow.tsx';

interface Selection {
  title: TrackedTitle;
  index: number;
  /** Null once closed. The selection outlives its menu, which still shows it while fading out. */
  openSheet: 'menu' | 'number' | null;
}

interface ListTitlesProps {
  content: ListContent;
  header: ReactElement;
}

export function ListTitles({ content, header }: ListTitlesProps): ReactElement {
  const { titles, moveTitle, removeTitle } = content;
  const [selection, setSelection] = useState<Selection>();
  const closeSheet = (): void => setSelection(selection && { ...selection, openSheet: null });

  function createMenuItems({ title, index }: Selection): MenuItem[] {
    const lastIndex = titles.length - 1;
    return [
      {
        label: 'Move to top',
        icon: 'arrow-up',
        isDisabled: index === 0,
        onPress: () => moveTitle(title.id, 0),
      },
      {
        label: 'Move to bottom',
        icon: 'arrow-down',
        isDisabled: index === lastIndex,
        onPress: () => moveTitle(title.id, lastIndex),
      },
      {
        label: 'Move to a number',
        icon: 'arrow-up-down',
        isDisabled: lastIndex === 0,
        onPress: () => setSelection({ title, index, openSheet: 'number' }),
      },
      {
        label: 'Remove from list',
        icon: 'x',
        isDestructive: true,
        onPress: () => removeTitle(title.id),
      },
    ];
  }

  return (
    <>
      <ScreenList
        data={titles}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        renderItem={({ item: title, index }) => (
          <RankedTitleRow
            title={title}
            index={index}
            trailing={
              <IconButton
                label={`Options for ${title.title}`}
                icon="ellipsis"
                onPress={() => setSelection({ title, index, openSheet: 'menu' })}
              />
            }
          />
        )}
      />
      {selection && (
        <MenuSheet
          title={selection.title.title}
          isOpen={selection.openSheet === 'menu'}
          onClose={closeSheet}
          items={createMenuItems(selection)}
        />
      )}
      {selection?.openSheet === 'number' && (
        <NumberSheet
          title={selection.title.title}
          label="Number in the list"
          submitLabel="Move title"
          initialValue={selection.index + 1}
          maxValue={titles.length}
          onSubmit={(rank) => moveTitle(selection.title.id, rank - 1)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
