import { getGenreLabel } from '@tracker/core/catalogue';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../platform/connectivity.ts';
import {
  Button,
  Chip,
  Column,
  ErrorState,
  Row,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
} from '../../../ui/index.ts';
import { useTitleDetails } from '../../catalogue/index.ts';
import type { LoadedTitle } from '../TitleLoader.tsx';

const MAX_UNCOLLAPSED_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 3;

function SynopsisText({ synopsis }: { synopsis: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (synopsis.length <= MAX_UNCOLLAPSED_LENGTH) return <Text>{synopsis}</Text>;
  return (
    <Column align="flex-start">
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{synopsis}</Text>
      <Button
        label={isExpanded ? 'Show less' : 'Show more'}
        variant="ghost"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </Column>
  );
}

export function TitleSynopsis({ title }: { title: LoadedTitle }): ReactElement {
  const { isPending, isLoadingError, error, refetch } = useTitleDetails(title.id);
  const isOnline = useIsOnline();
  return (
    <Column gap="md">
      {title.synopsis ? <SynopsisText synopsis={title.synopsis} /> : null}
      {isOnline && isPending && (
        <SkeletonGroup>
          <Skeleton />
          <Skeleton width="70%" />
        </SkeletonGroup>
      )}
      {isOnline && isLoadingError && (
        <ErrorState isCompact error={error} onRetry={() => void refetch()} />
      )}
      <Row gap="sm" isWrapping>
        {title.genres.map((genre) => (
          <Chip key={genre} label={getGenreLabel(genre)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { marginLeft: -spacing.lg, marginBottom: -spacing.sm },
});
