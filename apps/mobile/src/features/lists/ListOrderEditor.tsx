import type { TitleKey } from '@tracker/core/catalogue';
import { range } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { ChipPicker } from '../../ui/index.ts';
import { SortableTitleList } from '../library/index.ts';
import type { ListContent } from './list-hooks.ts';

/** Draggable rows are not virtualised, so a long list is reordered one page at a time. */
const PAGE_SIZE = 25;

function getPageStart(index: number): number {
  return index - (index % PAGE_SIZE);
}

export function ListOrderEditor({ content }: { content: ListContent }): ReactElement {
  const { titles, moveTitle, removeTitle } = content;
  const [chosenPageStart, setChosenPageStart] = useState(0);
  const pageStart = Math.min(chosenPageStart, getPageStart(titles.length - 1));
  const pageTitles = useMemo(
    () => titles.slice(pageStart, pageStart + PAGE_SIZE),
    [titles, pageStart],
  );
  const pageOptions = range(0, titles.length, PAGE_SIZE).map((start) => ({
    value: start,
    label: `${start + 1}–${Math.min(start + PAGE_SIZE, titles.length)}`,
  }));

  function moveAndFollowTitle(titleKey: TitleKey, targetIndex: number): void {
    moveTitle(titleKey, targetIndex);
    setChosenPageStart(getPageStart(targetIndex));
  }

  return (
    <>
      {pageOptions.length > 1 && (
        <ChipPicker
          label="Titles shown"
          options={pageOptions}
          value={pageStart}
          onChange={setChosenPageStart}
        />
      )}
      <SortableTitleList
        key={pageStart}
        listName="the list"
        titles={pageTitles}
        firstIndex={pageStart}
        totalCount={titles.length}
        onMove={moveAndFollowTitle}
        onRemove={removeTitle}
      />
    </>
  );
}
