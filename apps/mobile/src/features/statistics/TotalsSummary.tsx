import type { TitleType } from '@tracker/core/catalogue';
import type { Statistics } from '@tracker/core/statistics';
import type { ReactElement } from 'react';
import {
  Column,
  createStylesHook,
  formatCount,
  formatNumber,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  TITLE_TYPE_DISPLAY,
  useFontScale,
} from '../../ui/index.ts';
import { MEASURES } from './measures.ts';

interface FigureTileProps {
  value: number;
  singular: string;
  plural: string;
  detail?: string;
  /** Adds the type's icon. Without it the tile is highlighted. */
  type?: TitleType;
}

const MIN_TILE_WIDTH = 88;

function FigureTile({ value, singular, plural, detail, type }: FigureTileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Column
      accessible
      role="group"
      aria-label={[formatCount(value, singular, plural), detail].filter(Boolean).join(', ')}
      style={[styles.tile, type ? { flexBasis } : styles.highlightedTile]}
    >
      <Text variant={type ? 'title' : 'display'} color={type ? 'text' : 'accentText'}>
        {formatNumber(value)}
      </Text>
      <Row gap="xs">
        {type && <Icon name={TITLE_TYPE_DISPLAY[type].icon} size={16} color={type} />}
        <Text variant="label" color={type}>
          {value === 1 ? singular : plural}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Column>
  );
}

function describeRepeats(count: number, singular: string, plural?: string): string | undefined {
  return count > 0 ? `+ ${formatCount(count, singular, plural)}` : undefined;
}

export function TotalsSummary({ statistics }: { statistics: Statistics }): ReactElement {
  const { totals, titleCounts, unknownLengthCount } = statistics;
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" isWrapping>
        <FigureTile
          value={MEASURES.hours.getValue(totals)}
          singular="hour watched"
          plural="hours watched"
        />
        <FigureTile value={totals.pages} singular="page read" plural="pages read" />
      </Row>
      <Row gap="sm" align="stretch" isWrapping>
        <FigureTile
          type="film"
          value={titleCounts.film}
          singular="film"
          plural="films"
          detail={describeRepeats(totals.films - titleCounts.film, 'rewatch', 'rewatches')}
        />
        <FigureTile
          type="series"
          value={titleCounts.series}
          singular="series"
          plural="series"
          detail={totals.episodes > 0 ? formatCount(totals.episodes, 'episode') : undefined}
        />
        <FigureTile
          type="book"
          value={titleCounts.book}
          singular="book"
          plural="books"
          detail={describeRepeats(totals.books - titleCounts.book, 'reread')}
        />
      </Row>
      {unknownLengthCount > 0 && (
        <Text variant="caption" color="textMuted">
          {`Hours and pages leave out ${formatCount(unknownLengthCount, 'title')} of unknown length.`}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  highlightedTile: {
    minWidth: '45%',
    paddingVertical: spacing.lg,
    backgroundColor: colors.accentSoft,
  },
  detail: { marginTop: spacing.xs },
}));
