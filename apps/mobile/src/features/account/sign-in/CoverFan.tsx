import { getTitleType, type TitleKey } from '@tracker/core/catalogue';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge, Poster, POSTER_HEIGHT_RATIO, radii, spacing } from '../../../ui/index.ts';

interface Cover {
  /** Chooses the cover's icon and gradient. It refers to no catalogue title. */
  key: TitleKey;
  title: string;
  /** Distance from the centre of the fan, in covers. */
  offset: number;
  sticker?: ComponentProps<typeof Badge>;
}

// In drawing order, back to front.
const COVERS: Cover[] = [
  { key: 'film:2', title: 'The Kid', offset: -2 },
  { key: 'book:3', title: 'Moby Dick', offset: 2 },
  {
    key: 'series:2',
    title: 'War and Peace',
    offset: -1,
    sticker: { label: 'S2E4', icon: 'play', tone: 'info' },
  },
  {
    key: 'book:1',
    title: 'Jane Eyre',
    offset: 1,
    sticker: { label: 'Read', icon: 'check', tone: 'success' },
  },
  { key: 'film:1', title: 'A Trip to the Moon', offset: 0, sticker: { label: '9', icon: 'star' } },
];

const MAX_COVER_WIDTH = 170;

/** The illustration on Welcome: a film, a series and a book, as they look once tracked. */
export function CoverFan(): ReactElement {
  const window = useWindowDimensions();
  const coverWidth = Math.min(window.width / 2.9, window.height / 5.9, MAX_COVER_WIDTH);
  const fanSize = { width: window.width, height: coverWidth * (POSTER_HEIGHT_RATIO + 0.45) };

  return (
    <View aria-hidden style={[styles.fan, fanSize]}>
      {COVERS.map(({ key, title, offset, sticker }) => {
        const transform = [
          { translateX: offset * coverWidth * (0.98 - 0.06 * Math.abs(offset)) },
          { translateY: offset ** 2 * coverWidth * 0.07 },
          { rotate: `${offset * 7}deg` },
          { scale: 1 - Math.abs(offset) * 0.14 },
        ];
        return (
          <View key={key} style={[styles.cover, { transform }]}>
            <Poster
              title={{ id: key, type: getTitleType(key), title, poster_url: null }}
              width={coverWidth}
            >
              {sticker && (
                <View
                  style={[styles.sticker, offset < 0 ? styles.leftSticker : styles.rightSticker]}
                >
                  <Badge {...sticker} isSticker />
                </View>
              )}
            </Poster>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center', overflow: 'hidden' },
  cover: {
    position: 'absolute',
    top: spacing.lg,
    borderRadius: radii.md,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.3)',
  },
  sticker: { position: 'absolute', top: -spacing.sm },
  leftSticker: { left: spacing.xxl },
  rightSticker: { right: spacing.lg },
});
