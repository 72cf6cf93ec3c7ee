import { SPECIALS_SEASON } from '@tracker/core/library';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Badge,
  Column,
  CoverImage,
  formatCount,
  formatDate,
  formatList,
  formatRuntime,
  getCoverGradient,
  Poster,
  POSTER_HEIGHT_RATIO,
  Row,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  STATUS_BAR_SHADE,
  Text,
  useIsTextLarge,
  useTheme,
} from '../../../ui/index.ts';
import { useToday } from '../../sync/index.ts';
import { TitleFacts } from '../cards/TitleFacts.tsx';
import type { LoadedTitle } from '../TitleLoader.tsx';

const BACKDROP_OVERLAP = 104;
const MAX_DISPLAY_NAME_LENGTH = 24;
const MAX_DISPLAY_WORD_LENGTH = 9;
const MAX_AUTHOR_COUNT = 3;

function useHeroLayout(): { isWide: boolean; topOffset: number; posterWidth: number } {
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > sizes.regularContent;
  return { isWide, topOffset: insets.top + (isWide ? 200 : 124), posterWidth: isWide ? 152 : 104 };
}

function formatLength({
  type,
  schedule,
  runtime_min,
  page_count,
}: LoadedTitle): string | undefined {
  if (type === 'book') return page_count ? formatCount(page_count, 'page') : undefined;
  if (type === 'film') return runtime_min ? formatRuntime(runtime_min) : undefined;
  const seasonCount = schedule.filter(({ season }) => season !== SPECIALS_SEASON).length;
  return seasonCount > 0 ? formatCount(seasonCount, 'season') : undefined;
}

function isShortName(name: string): boolean {
  return (
    name.length <= MAX_DISPLAY_NAME_LENGTH &&
    name.split(' ').every((word) => word.length <= MAX_DISPLAY_WORD_LENGTH)
  );
}

/** The backdrop, else the blurred poster, else the drawn cover's gradient, fading into the page. */
export function TitleBackdrop({ title }: { title: LoadedTitle }): ReactElement {
  const { background } = useTheme().colors;
  const { topOffset } = useHeroLayout();
  return (
    <View aria-hidden style={{ height: topOffset + BACKDROP_OVERLAP, overflow: 'hidden' }}>
      <LinearGradient
        colors={getCoverGradient(title.id)}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 2 }}
        style={StyleSheet.absoluteFill}
      />
      {title.backdrop_url ? (
        <CoverImage url={title.backdrop_url} />
      ) : (
        <CoverImage url={title.poster_url} blurRadius={24} />
      )}
      <LinearGradient
        colors={STATUS_BAR_SHADE}
        locations={[0, 0.4]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[
          `${background}00`,
          `${background}26`,
          `${background}99`,
          `${background}E6`,
          background,
        ]}
        locations={[0.25, 0.42, 0.64, 0.82, 0.99]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function TitleHero({ title }: { title: LoadedTitle }): ReactElement {
  const today = useToday();
  const { isWide, topOffset, posterWidth } = useHeroLayout();
  const isStacked = useIsTextLarge() && !isWide;
  return (
    <Column gap="lg" style={[!isStacked && styles.sideBySide, { marginTop: topOffset }]}>
      <Poster title={title} width={posterWidth} />
      <Column gap="sm" style={!isStacked && styles.sideText}>
        <Text role="heading" variant={isWide || isShortName(title.title) ? 'display' : 'title'}>
          {title.title}
        </Text>
        {title.authors.length > 0 && (
          <Text variant="label">{`by ${formatList(title.authors.slice(0, MAX_AUTHOR_COUNT))}`}</Text>
        )}
        <TitleFacts title={title} detail={formatLength(title)} />
        {title.release_date !== null && title.release_date > today && (
          <Row>
            <Badge icon="calendar-days" label={`Out ${formatDate(title.release_date, today)}`} />
          </Row>
        )}
      </Column>
    </Column>
  );
}

export function TitleDetailSkeleton(): ReactElement {
  const { posterWidth } = useHeroLayout();
  return (
    <SkeletonGroup>
      <Row gap="lg" align="flex-end" style={{ marginTop: sizes.header }}>
        <Skeleton width={posterWidth} height={posterWidth * POSTER_HEIGHT_RATIO} radius="md" />
        <Column isFlexible gap="md">
          <Skeleton width="80%" height={28} />
          <Skeleton width="50%" />
        </Column>
      </Row>
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton height={64} radius="lg" />
      <Skeleton height={104} radius="lg" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  sideText: { flex: 1, paddingTop: spacing.xxxl },
});
