import type { TitleSummary } from '@tracker/core/catalogue';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  getCoverFontSize,
  getCoverGradient,
  getCoverInitials,
  getCoverMotifStyle,
} from './cover.ts';
import { CoverImage } from './CoverImage.tsx';
import { Glyph } from './Icon.tsx';
import { TITLE_TYPE_DISPLAY } from './title-types.ts';
import { COVER_INK, radii, sizes } from './tokens.ts';
import { fonts } from './typography.ts';
import { VerticalGradient } from './VerticalGradient.tsx';

interface PosterProps {
  title: Pick<TitleSummary, 'id' | 'type' | 'title' | 'poster_url'>;
  width?: number;
  /** Stickers, positioned absolutely over the artwork. */
  children?: ReactNode;
}

export const POSTER_HEIGHT_RATIO = 1.5;
const MIN_WIDTH_FOR_NAME = 80;

/** Hidden from screen readers: the control or text beside it names the title. */
const Artwork = memo(function Artwork({
  title,
  width,
}: {
  title: PosterProps['title'];
  width: number;
}): ReactElement {
  const isThumbnail = width < MIN_WIDTH_FOR_NAME;
  const padding = Math.round(width / 10);
  const fontSize = isThumbnail ? width / 3 : getCoverFontSize(title.title, width - 2 * padding);
  return (
    <VerticalGradient
      aria-hidden
      colors={getCoverGradient(title.id)}
      style={[styles.artwork, { padding, borderRadius: isThumbnail ? radii.sm : radii.md }]}
    >
      <View style={[styles.motif, getCoverMotifStyle(title.id, width)]} />
      <Glyph
        name={TITLE_TYPE_DISPLAY[title.type].icon}
        size={Math.max(12, width / 7)}
        color={COVER_INK}
      />
      <Text
        allowFontScaling={false}
        numberOfLines={5}
        style={[styles.name, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {isThumbnail ? getCoverInitials(title.title) : title.title}
      </Text>
      <CoverImage url={title.poster_url} />
    </VerticalGradient>
  );
});

export function Poster({ title, width = sizes.posterCard, children }: PosterProps): ReactElement {
  return (
    <View style={{ width, height: width * POSTER_HEIGHT_RATIO }}>
      <Artwork title={title} width={width} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  motif: { position: 'absolute', borderRadius: radii.pill, borderColor: COVER_INK, opacity: 0.09 },
  name: { fontFamily: fonts.heavy, color: COVER_INK },
});
