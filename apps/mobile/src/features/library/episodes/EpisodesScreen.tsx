import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import {
  countSeasonEpisodes,
  getCurrentSeason,
  listSeasonEpisodes,
  markSeason,
} from '@tracker/core/library';
import { Redirect } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Card,
  Chip,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Row,
  Screen,
  useIsTextLarge,
} from '../../../ui/index.ts';
import { useTitleDetails } from '../../catalogue/index.ts';
import { useIsFirstSyncComplete, useTitleRecord, useToday } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';
import { getTitleHref } from '../title-href.ts';
import { TitleLoader } from '../TitleLoader.tsx';
import { formatSeason } from './episode-text.ts';
import { EpisodeList } from './EpisodeList.tsx';
import { SeasonPicker } from './SeasonPicker.tsx';
import { SeriesProgressSummary } from './SeriesProgressSummary.tsx';

const SKELETON = <ListSkeleton rowCount={8} leading="avatar" />;

/** An empty schedule has not loaded yet, has failed to load, or has no episodes. */
function EmptySchedule({ titleKey }: { titleKey: TitleKey }): ReactElement {
  const { isPending, error, refetch } = useTitleDetails(titleKey);
  if (isPending) return SKELETON;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <EmptyState
      icon="tv"
      title="No episodes yet"
      message="They will appear here once they are announced."
    />
  );
}

function SeasonBrowser({
  title,
  areUnwatchedNamesHidden,
}: {
  title: TrackedTitle;
  areUnwatchedNamesHidden: boolean;
}): ReactElement {
  const { schedule } = title;
  const record = useTitleRecord(title.id);
  const today = useToday();
  const editWithUndo = useUndoableEdit();
  const isTextLarge = useIsTextLarge();
  // Memoised, so that a tick does not render the list that has it as its header.
  const summary = useMemo(
    () => (
      <Card>
        <SeriesProgressSummary title={title} hasStatus />
      </Card>
    ),
    [title],
  );
  // Held in state, so that finishing a season does not swap the list under the member's finger.
  const [selectedSeason, setSelectedSeason] = useState(() =>
    getCurrentSeason(record, schedule, today),
  );
  const seasonSchedule = schedule.find(({ season }) => season === selectedSeason) ?? schedule[0];
  if (!seasonSchedule) return <EmptySchedule titleKey={title.id} />;

  const { season } = seasonSchedule;
  const episodes = listSeasonEpisodes(record, seasonSchedule, today);
  const { airedCount, markedCount } = countSeasonEpisodes(episodes);
  return (
    <>
      {/* Pinned, a large summary would leave the rows less than half of the screen. */}
      {!isTextLarge && summary}
      <Row justify="space-between" isWrapping>
        <SeasonPicker
          record={record}
          schedule={schedule}
          season={season}
          onChange={setSelectedSeason}
        />
        <Chip
          label="Mark season watched"
          isDisabled={markedCount === airedCount}
          onPress={() =>
            editWithUndo(
              title,
              (context) => markSeason(context, season),
              `${formatSeason(season)} watched`,
            )
          }
        />
      </Row>
      <EpisodeList
        key={season}
        title={title}
        seasonSchedule={seasonSchedule}
        episodes={episodes}
        header={isTextLarge ? summary : undefined}
        areUnwatchedNamesHidden={areUnwatchedNamesHidden}
      />
    </>
  );
}

/** False until the first sync is complete. Later marks do not change it. */
function useHadMarksAtFirstSync(titleKey: TitleKey): boolean {
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const hasMarks = useTitleRecord(titleKey, ({ marks }) => marks !== undefined);
  const [hadMarks, setHadMarks] = useState<boolean>();
  if (isFirstSyncComplete && hadMarks === undefined) setHadMarks(hasMarks);
  return hadMarks ?? false;
}

interface EpisodesScreenProps {
  titleKey: TitleKey;
  areUnwatchedNamesHidden?: boolean;
}

export function EpisodesScreen({
  titleKey,
  areUnwatchedNamesHidden = false,
}: EpisodesScreenProps): ReactElement {
  const hadMarksAtFirstSync = useHadMarksAtFirstSync(titleKey);
  return (
    <TitleLoader titleKey={titleKey} skeleton={SKELETON}>
      {(title) =>
        title.type === 'series' ? (
          <Screen title={title.title} backHref={getTitleHref(title.id)} isScrollable={false}>
            {/* The key picks the current season again when the marks or the schedule arrive. */}
            <SeasonBrowser
              key={`${hadMarksAtFirstSync}:${title.schedule.length}`}
              title={title}
              areUnwatchedNamesHidden={areUnwatchedNamesHidden}
            />
          </Screen>
        ) : (
          <Redirect href={getTitleHref(title.id)} />
        )
      }
    </TitleLoader>
  );
}
