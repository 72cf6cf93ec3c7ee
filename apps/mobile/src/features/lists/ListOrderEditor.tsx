import type { TitleKey } from '@tracker/core/catalogue';
import { useMemo, useState, type ReactElement } from 'react';
import { Chip, formatNumber, IconButton, NumberSheet, Row } from '../../ui/index.ts';
import { SortableTitleList } from '../library/index.ts';
import type { ListContent } from './list-hooks.ts';

/** Draggable rows are not virtualised, so a long list is reordered one page at a time. */
const PAGE_SIZE = 25;

function getPageStart(index: number): number {
  return index - (index % PAGE_SIZE);
}

interface PagerProps {
  pageStart: number;
  titleCount: number;
  onChange: (pageStart: number) => void;
}

function Pager({ pageStart, titleCount, onChange }: PagerProps): ReactElement {
  const [isJumping, setIsJumping] = useState(false);
  const pageEnd = Math.min(pageStart + PAGE_SIZE, titleCount);
  return (
    <Row justify="space-between">
      <IconButton
        label="Previous page"
        icon="chevron-left"
        isDisabled={pageStart === 0}
        onPress={() => onChange(pageStart - PAGE_SIZE)}
      />
      <Chip
        label={`${formatNumber(pageStart + 1)}–${formatNumber(pageEnd)} of ${formatNumber(titleCount)}`}
        trailingIcon="chevron-down"
        onPress={() => setIsJumping(true)}
      />
      <IconButton
        label="Next page"
        icon="chevron-right"
        isDisabled={pageEnd === titleCount}
        onPress={() => onChange(pageEnd)}
      />
      {isJumping && (
        <NumberSheet
          title="Go to a number"
          label="Number in the list"
          submitLabel="Go"
          initialValue={null}
          maxValue={titleCount}
          onSubmit={(rank) => onChange(getPageStart(rank - 1))}
          onClose={() => setIsJumping(false)}
        />
      )}
    </Row>
  );
}

export function ListOrderEditor({ content }: { content: ListContent }): ReactElement {
  const { titles, moveTitle, removeTitle } = content;
  const [chosenPageStart, setChosenPageStart] = useState(0);
  const pageStart = Math.min(chosenPageStart, getPageStart(titles.length - 1));
  const pageTitles = useMemo(
    () => titles.slice(pageStart, pageStart + PAGE_SIZE),
    [titles, pageStart],
  );

  function moveAndFollowTitle(titleKey: TitleKey, targetIndex: number): void {
    moveTitle(titleKey, targetIndex);
    setChosenPageStart(getPageStart(targetIndex));
  }

  return (
    <>
      {titles.length > PAGE_SIZE && (
        <Pager pageStart={pageStart} titleCount={titles.length} onChange={setChosenPageStart} />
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
