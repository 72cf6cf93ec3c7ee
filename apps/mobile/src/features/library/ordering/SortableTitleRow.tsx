import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { memo, type ReactElement } from 'react';
import Sortable from 'react-native-sortables';
import {
  Column,
  createStylesHook,
  Icon,
  IconButton,
  Poster,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  TITLE_TYPE_DISPLAY,
  useScreenLayout,
} from '../../../ui/index.ts';

interface SortableTitleRowProps {
  listName: string;
  title: TitleSummary;
  index: number;
  isLast: boolean;
  onMove: (titleKey: TitleKey, targetIndex: number) => void;
  onRemove: (titleKey: TitleKey) => void;
}

export const MIN_ROW_HEIGHT = 64;
const POSTER_WIDTH = 32;
const MIN_WIDTH_FOR_POSTER = 340;

export const SortableTitleRow = memo(function SortableTitleRow({
  listName,
  title,
  index,
  isLast,
  onMove,
  onRemove,
}: SortableTitleRowProps): ReactElement {
  const styles = useStyles();
  const { contentWidth } = useScreenLayout();
  return (
    <Row role="group" aria-label={`${index + 1}. ${title.title}`} style={styles.row}>
      <Sortable.Handle>
        <Row testID="drag-handle" gap="xs" justify="center" style={styles.handle}>
          <Icon name="grip-vertical" color="textMuted" />
          {contentWidth >= MIN_WIDTH_FOR_POSTER && <Poster title={title} width={POSTER_WIDTH} />}
        </Row>
      </Sortable.Handle>
      <Column isFlexible style={styles.text}>
        <Text variant="label" color="accentText">
          #{index + 1}{' '}
          <Text variant="caption" color="textMuted">
            {TITLE_TYPE_DISPLAY[title.type].label}
          </Text>
        </Text>
        <Text variant="label" numberOfLines={2}>
          {title.title}
        </Text>
      </Column>
      <IconButton
        label={`Move ${title.title} up`}
        icon="arrow-up"
        isDisabled={index === 0}
        onPress={() => onMove(title.id, index - 1)}
      />
      <IconButton
        label={`Move ${title.title} down`}
        icon="arrow-down"
        isDisabled={isLast}
        onPress={() => onMove(title.id, index + 1)}
      />
      <IconButton
        label={`Remove ${title.title} from ${listName}`}
        icon="x"
        onPress={() => onRemove(title.id)}
      />
    </Row>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { borderRadius: radii.lg, backgroundColor: colors.surface },
  handle: { minWidth: sizes.touchTarget, minHeight: MIN_ROW_HEIGHT, paddingHorizontal: spacing.sm },
  text: { paddingVertical: spacing.xs },
}));
