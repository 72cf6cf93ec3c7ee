import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getCoverGradient } from './cover.ts';
import { CoverImage } from './CoverImage.tsx';
import { getInitials } from './format.ts';
import { COVER_INK, radii, sizes } from './tokens.ts';
import { fonts } from './typography.ts';

interface AvatarProps {
  /** A display name or a handle, which gives the initials and the colour. */
  name: string;
  url?: string | null;
  size?: number;
}

/** Hidden from screen readers: the control or text beside it names the member. */
export function Avatar({ name, url, size = sizes.touchTarget }: AvatarProps): ReactElement {
  const [backgroundColor] = getCoverGradient(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {getInitials(name)}
      </Text>
      <CoverImage url={url} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  initials: { fontFamily: fonts.heavy, color: COVER_INK },
});
