import { MAX_SEARCH_LENGTH, type TitleSummary } from '@tracker/core/catalogue';
import type { ReviewDecision, ReviewItem } from '@tracker/core/transfer';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  formatCount,
  formatNumber,
  joinDetails,
  Row,
  Screen,
  SearchField,
  Text,
  TITLE_TYPE_DISPLAY,
} from '../../../ui/index.ts';
import { Candidates } from './Candidates.tsx';

interface ItemReviewProps {
  item: ReviewItem;
  remainingCount: number;
  backHref: string;
  headerActions: ReactNode;
  pendingAction: ReviewDecision['action'] | null;
  onMatch: (title: TitleSummary) => void;
  onSkip: () => void;
}

/** An id is all that the member has to go on when the source gives no title. */
function describeId({ imdb, tvdb, tmdb, isbns }: ReviewItem['ids']): string | undefined {
  if (imdb) return `IMDb ${imdb}`;
  if (tvdb) return `TheTVDB ${tvdb}`;
  if (tmdb) return `TMDB ${tmdb}`;
  return isbns?.[0] && `ISBN ${isbns[0]}`;
}

function ItemSummary({ item }: { item: ReviewItem }): ReactElement {
  return (
    <Card>
      <Column gap="xs" aria-live="polite">
        <Text variant="label" color="accentText">
          Which one is this?
        </Text>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={4}>
          {item.title || 'No title in your export'}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            TITLE_TYPE_DISPLAY[item.type].label,
            item.year,
            item.authors[0],
            item.title === '' && describeId(item.ids),
            item.episode_count > 0 && `${formatCount(item.episode_count, 'episode')} watched`,
            item.rating && `You rated it ${item.rating}`,
          ])}
        </Text>
      </Column>
    </Card>
  );
}

export function ItemReview({
  item,
  remainingCount,
  backHref,
  headerActions,
  pendingAction,
  onMatch,
  onSkip,
}: ItemReviewProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [chosenTitle, setChosenTitle] = useState<TitleSummary>();

  function changeSearchText(text: string): void {
    setSearchText(text);
    setChosenTitle(undefined);
  }

  const footer = (
    <Row gap="sm">
      <Button
        label="Skip"
        variant="secondary"
        isBusy={pendingAction === 'skip'}
        isDisabled={pendingAction !== null}
        onPress={onSkip}
      />
      <Column isFlexible>
        <Button
          label="Import this one"
          isBusy={pendingAction === 'match'}
          isDisabled={!chosenTitle || pendingAction !== null}
          onPress={() => chosenTitle && onMatch(chosenTitle)}
        />
      </Column>
    </Row>
  );

  return (
    <Screen
      title={`${formatNumber(remainingCount)} to review`}
      backHref={backHref}
      actions={headerActions}
      footer={footer}
    >
      <Column gap="md">
        <ItemSummary item={item} />
        <SearchField
          label="Search for another"
          value={searchText}
          onChangeText={changeSearchText}
          maxLength={MAX_SEARCH_LENGTH}
        />
        <Candidates
          item={item}
          searchText={searchText}
          chosenKey={chosenTitle?.id}
          onChoose={setChosenTitle}
        />
      </Column>
    </Screen>
  );
}
