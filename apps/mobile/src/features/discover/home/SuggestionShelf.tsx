import { TITLE_TYPES, type TitleKey, type TitleType } from '@tracker/core/catalogue';
import { without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import {
  Chip,
  Notice,
  playHaptic,
  PosterRow,
  Row,
  showErrorToast,
  showUndoToast,
  TITLE_TYPE_DISPLAY,
} from '../../../ui/index.ts';
import { useKeysInLibrary } from '../../sync/index.ts';
import { useSetSuggestionDismissed } from './queries.ts';
import { SuggestionCard, type ShelfItem } from './SuggestionCard.tsx';

const MAX_CARD_COUNT = 16;

/** A title leaves the shelf at the tap that adds or dismisses it. */
export function SuggestionShelf({ items }: { items: ShelfItem[] }): ReactElement {
  const libraryKeys = useKeysInLibrary(items.map(({ title }) => title.id));
  const { mutateAsync: saveDismissal } = useSetSuggestionDismissed();
  const [dismissedKeys, setDismissedKeys] = useState<TitleKey[]>([]);
  const [chosenType, setChosenType] = useState<TitleType>();

  function setIsHidden(titleKey: TitleKey, isHidden: boolean): void {
    setDismissedKeys((keys) => (isHidden ? [...keys, titleKey] : without(keys, titleKey)));
  }

  function setIsDismissed(titleKey: TitleKey, isDismissed: boolean): void {
    setIsHidden(titleKey, isDismissed);
    saveDismissal({ titleKey, isDismissed }).catch((error: unknown) => {
      setIsHidden(titleKey, !isDismissed);
      showErrorToast(error);
    });
  }

  function dismissItem({ title }: ShelfItem): void {
    setIsDismissed(title.id, true);
    playHaptic();
    showUndoToast(`${title.title} won't be suggested again`, () => setIsDismissed(title.id, false));
  }

  const remainingItems = items.filter(
    ({ title }) => !libraryKeys.includes(title.id) && !dismissedKeys.includes(title.id),
  );
  if (remainingItems.length === 0) {
    return <Notice icon="sparkles" message="That's all for now. Refresh for more" />;
  }
  const types = TITLE_TYPES.filter((type) =>
    remainingItems.some(({ title }) => title.type === type),
  );
  const shownType = types.find((type) => type === chosenType);
  const shownItems = remainingItems.filter(({ title }) => !shownType || title.type === shownType);
  return (
    <>
      {types.length > 1 && (
        <Row role="radiogroup" aria-label="Type" gap="sm" isWrapping>
          {[undefined, ...types].map((type) => (
            <Chip
              key={type ?? 'all'}
              role="radio"
              label={type ? TITLE_TYPE_DISPLAY[type].pluralLabel : 'All'}
              isSelected={type === shownType}
              onPress={() => setChosenType(type)}
            />
          ))}
        </Row>
      )}
      <PosterRow
        key={shownType}
        items={shownItems.slice(0, MAX_CARD_COUNT)}
        getKey={({ title }) => title.id}
        renderItem={(item) => <SuggestionCard {...item} onDismiss={() => dismissItem(item)} />}
      />
    </>
  );
}
