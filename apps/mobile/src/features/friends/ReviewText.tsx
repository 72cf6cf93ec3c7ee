import type { PublicMember } from '@tracker/core/account';
import type { TitleKey } from '@tracker/core/catalogue';
import type { Review } from '@tracker/core/friends';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Column,
  createStylesHook,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { ReportSheet } from './ReportSheet.tsx';

const PREVIEW_LENGTH = 240;
const PREVIEW_LINE_COUNT = 4;

interface ReviewTextProps {
  review: Review;
  author: PublicMember;
  titleKey: TitleKey;
}

/** A spoiler's text is not rendered until it is tapped, so a screen reader cannot reach it either. */
export function ReviewText({ review, author, titleKey }: ReviewTextProps): ReactElement {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);

  if (review.is_spoiler && !isRevealed) {
    return (
      <Touchable role="button" onPress={() => setIsRevealed(true)} style={styles.cover}>
        <Icon name="eye-off" size={18} color="textMuted" />
        <Text variant="label" color="textMuted" style={styles.coverLabel}>
          Contains spoilers. Tap to read
        </Text>
      </Touchable>
    );
  }

  const isLong =
    review.text.length > PREVIEW_LENGTH || review.text.split('\n').length > PREVIEW_LINE_COUNT;
  const isTruncated = isLong && !isExpanded;
  return (
    <Row align="flex-start" style={styles.review}>
      <Column isFlexible style={styles.text}>
        <Text numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined}>{review.text}</Text>
        {isTruncated && (
          <Button
            label="Read more"
            variant="ghost"
            size="small"
            style={styles.readMore}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
      <Touchable
        role="button"
        aria-label={`Report the review by @${author.handle}`}
        onPress={() => setIsReportOpen(true)}
        style={styles.report}
      >
        <Icon name="flag" size={16} color="textMuted" />
      </Touchable>
      <ReportSheet
        member={author}
        titleKey={titleKey}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  coverLabel: { flexShrink: 1 },
  review: {
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  text: { alignSelf: 'center', paddingVertical: spacing.sm },
  readMore: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
  report: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
