import { formatEpisode, type EpisodeNumber, type SeasonEpisode } from '@tracker/core/library';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CheckIndicator,
  Column,
  formatDate,
  formatRuntime,
  IconButton,
  joinDetails,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../ui/index.ts';

interface EpisodeRowProps extends SeasonEpisode {
  /** Absent offline, and while it is hidden as a spoiler. */
  name?: string;
  runtimeMinutes?: number | null;
  onChange: (episode: EpisodeNumber, isMarked: boolean) => void;
  onMarkUpTo: (episode: EpisodeNumber) => void;
}

function describeAirDate({ airDate, isAired }: SeasonEpisode): string {
  if (airDate === null) return 'No air date yet';
  return isAired ? formatDate(airDate) : `Airs ${formatDate(airDate)}`;
}

/** Memoised on primitive props, so that a mark re-renders only its own row. */
export const EpisodeRow = memo(function EpisodeRow(props: EpisodeRowProps): ReactElement {
  const { season, episode, isAired, isMarked, runtimeMinutes, onChange, onMarkUpTo } = props;
  const episodeNumber = { season, episode };
  const code = formatEpisode(episodeNumber);
  const name = props.name || `Episode ${episode}`;
  return (
    <Row gap="sm">
      <Touchable
        role="checkbox"
        aria-label={`${code}, ${name}`}
        accessibilityHint={describeAirDate(props)}
        aria-checked={isMarked}
        disabled={!isAired && !isMarked}
        onPress={() => onChange(episodeNumber, !isMarked)}
        onLongPress={() => onMarkUpTo(episodeNumber)}
        style={styles.checkbox}
      >
        <CheckIndicator isChecked={isMarked} />
        <Column isFlexible>
          <Text variant="strong" selectable={false}>
            {name}
          </Text>
          <Text variant="caption" color={isAired ? 'textMuted' : 'text'} selectable={false}>
            {joinDetails([
              code,
              describeAirDate(props),
              runtimeMinutes && formatRuntime(runtimeMinutes),
            ])}
          </Text>
        </Column>
      </Touchable>
      {isAired && !isMarked && (
        <IconButton
          label={`Mark all up to ${code}`}
          icon="check-check"
          onPress={() => onMarkUpTo(episodeNumber)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
});
