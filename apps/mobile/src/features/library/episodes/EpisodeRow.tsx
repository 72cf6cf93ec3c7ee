import type { TitleKey } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import {
  formatEpisode,
  hasAired,
  isEpisodeMarked,
  type EpisodeNumber,
} from '@tracker/core/library';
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
import { useTitleRecord, useToday } from '../../sync/index.ts';

interface EpisodeRowProps extends EpisodeNumber {
  titleKey: TitleKey;
  airDate: LocalDate | null;
  /** Absent offline. */
  name?: string;
  isUnwatchedNameHidden: boolean;
  runtimeMinutes?: number | null;
  onChange: (episode: EpisodeNumber, isMarked: boolean) => void;
  onMarkUpTo: (episode: EpisodeNumber) => void;
}

function describeAirDate(airDate: LocalDate | null, isAired: boolean): string {
  if (airDate === null) return 'No air date yet';
  return isAired ? formatDate(airDate) : `Airs ${formatDate(airDate)}`;
}

/** Subscribes to its own mark, so that a tick renders this row and not the list. */
export const EpisodeRow = memo(function EpisodeRow(props: EpisodeRowProps): ReactElement {
  const { titleKey, season, episode, airDate, runtimeMinutes, onChange, onMarkUpTo } = props;
  const episodeNumber = { season, episode };
  const isMarked = useTitleRecord(titleKey, (record) => isEpisodeMarked(record, episodeNumber));
  const isAired = hasAired(airDate, useToday());
  const airDateText = describeAirDate(airDate, isAired);
  const code = formatEpisode(episodeNumber);
  const isNameHidden = props.isUnwatchedNameHidden && !isMarked;
  const name = (!isNameHidden && props.name) || `Episode ${episode}`;
  return (
    <Row gap="sm">
      <Touchable
        role="checkbox"
        aria-label={`${code}, ${name}`}
        accessibilityHint={airDateText}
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
            {joinDetails([code, airDateText, runtimeMinutes && formatRuntime(runtimeMinutes)])}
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
