import type { TitleSummary, TrackedTitle } from '@tracker/core/catalogue';
import {
  addToTopTen,
  removeFromTopTen,
  replaceInTopTen,
  TOP_TEN_SIZE,
} from '@tracker/core/library';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  joinDetails,
  ListRow,
  playHaptic,
  Poster,
  Sheet,
  showUndoToast,
  Text,
  TITLE_TYPE_DISPLAY,
} from '../../ui/index.ts';
import { TitleActionButton } from '../library/index.ts';
import { useIsFirstSyncComplete, useLibraryEditor, useTopTen } from '../sync/index.ts';

const POSTER_WIDTH = 32;

/** Title Detail's button that adds or removes `title`. A full Top 10 asks what to replace. */
export function TopTenAction({ title }: { title: TitleSummary | TrackedTitle }): ReactElement {
  const { editTitle, editMember } = useLibraryEditor();
  const topTenTitles = useTopTen().map((entry) => entry.title);
  // An edit replaces the whole Top 10, including the items that have not been pulled yet.
  const canEditTopTen = useIsFirstSyncComplete();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const position = topTenTitles.findIndex(({ id }) => id === title.id) + 1;
  const isInTopTen = position > 0;

  function toggleTitle(): void {
    playHaptic();
    if (isInTopTen) {
      const undoEdit = editMember((context) => removeFromTopTen(context, title.id));
      showUndoToast('Removed from your Top 10', undoEdit);
    } else if (topTenTitles.length < TOP_TEN_SIZE) {
      const undoEdit = editTitle(title, addToTopTen);
      showUndoToast(`Added to your Top 10 at number ${topTenTitles.length + 1}`, undoEdit);
    } else {
      setIsPromptOpen(true);
    }
  }

  function replaceTitle(replacedTitle: TitleSummary): void {
    setIsPromptOpen(false);
    const undoEdit = editTitle(title, (context) => replaceInTopTen(context, replacedTitle.id));
    showUndoToast(`Replaced ${replacedTitle.title}`, undoEdit);
  }

  return (
    <>
      <TitleActionButton
        label={isInTopTen ? `#${position} in Top 10` : 'Add to Top 10'}
        icon="trophy"
        isActive={isInTopTen}
        isDisabled={!canEditTopTen}
        onPress={toggleTitle}
      />
      <Sheet
        title="Your Top 10 is full"
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
      >
        <Text color="textMuted">
          Which title should <Text variant="strong">{title.title}</Text> replace?
        </Text>
        <View>
          {topTenTitles.map((candidate, index) => (
            <ListRow
              key={candidate.id}
              title={`${index + 1}. ${candidate.title}`}
              subtitle={joinDetails([TITLE_TYPE_DISPLAY[candidate.type].label, candidate.year])}
              accessibilityLabel={`Replace ${index + 1}. ${candidate.title}`}
              leading={<Poster title={candidate} width={POSTER_WIDTH} />}
              onPress={() => replaceTitle(candidate)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
