import type { TitleSummary } from '@tracker/core/catalogue';
import { chunk } from 'es-toolkit';
import { router } from 'expo-router';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {
  Badge,
  IconButton,
  Poster,
  POSTER_HEIGHT_RATIO,
  Row,
  spacing,
  Text,
  Touchable,
  useFontScale,
} from '../../ui/index.ts';
import { getTitleHref } from '../library/index.ts';

interface TopTenCarouselProps {
  titles: readonly TitleSummary[];
  width: number;
  titlesPerPage: number;
}

const POSTER_GAP = spacing.md;
// Two lines of the `label` text style.
const CAPTION_HEIGHT = 36;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-spacing.md, spacing.md]);
  gesture.config.touchAction = 'pan-y';
}

/** Each carousel item is a page of titles, because screen readers get only the current item. */
export function TopTenCarousel({
  titles,
  width,
  titlesPerPage,
}: TopTenCarouselProps): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  // A mouse drag ends in a click on the poster where it began.
  const isScrollingRef = useRef(false);
  const [currentPageIndex, setCurrentPageIndex] = useState(0);
  // The other pages are rendered after the first paint.
  const renderedPageCount = useDeferredValue(Infinity, 1);
  const fontScale = useFontScale();

  const pages = chunk(
    titles.map((title, index) => ({ title, position: index + 1 })),
    titlesPerPage,
  );
  const pageWidth = width + POSTER_GAP;
  const posterWidth = pageWidth / titlesPerPage - POSTER_GAP;
  const height = posterWidth * POSTER_HEIGHT_RATIO + spacing.sm + CAPTION_HEIGHT * fontScale;

  /** Returns false, which leaves the touch to the poster under it. */
  function handleTouchStart(): boolean {
    isScrollingRef.current = false;
    return false;
  }

  function openTitle(title: TitleSummary): void {
    if (!isScrollingRef.current) router.push(getTitleHref(title.id));
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart}>
      <Carousel
        ref={carouselRef}
        data={pages}
        loop={false}
        scrollEnabled={pages.length > 1}
        style={{ width: pageWidth, height, marginHorizontal: -POSTER_GAP / 2 }}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={() => {
          isScrollingRef.current = true;
        }}
        onSnapToItem={(pageIndex) => {
          isScrollingRef.current = false;
          setCurrentPageIndex(pageIndex);
        }}
        renderItem={({ item: page, index: pageIndex }) => (
          <View style={styles.page}>
            {pageIndex < renderedPageCount &&
              page.map(({ title, position }) => (
                <Touchable
                  key={title.id}
                  role="link"
                  aria-label={`${position}. ${title.title}`}
                  tabIndex={pageIndex === currentPageIndex ? 0 : -1}
                  onPress={() => openTitle(title)}
                  style={[styles.card, { width: posterWidth }]}
                >
                  <Poster title={title} width={posterWidth}>
                    <View style={styles.position}>
                      <Badge label={`#${position}`} isSticker />
                    </View>
                  </Poster>
                  <Text variant="label" numberOfLines={2} isLineCountFixed>
                    {title.title}
                  </Text>
                </Touchable>
              ))}
          </View>
        )}
      />
      {pages.length > 1 && (
        <Row gap="sm" justify="center">
          <IconButton
            label="Previous titles"
            icon="chevron-left"
            isDisabled={currentPageIndex === 0}
            onPress={() => carouselRef.current?.prev()}
          />
          <Text aria-live="polite" variant="caption" color="textMuted">
            {`${currentPageIndex + 1} of ${pages.length}`}
          </Text>
          <IconButton
            label="Next titles"
            icon="chevron-right"
            isDisabled={currentPageIndex === pages.length - 1}
            onPress={() => carouselRef.current?.next()}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', gap: POSTER_GAP, paddingHorizontal: POSTER_GAP / 2 },
  card: { gap: spacing.xs },
  position: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
