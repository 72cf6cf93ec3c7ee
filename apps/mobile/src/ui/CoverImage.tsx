import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useImageUrl } from './image-url.ts';

interface CoverImageProps {
  url: string | null | undefined;
  blurRadius?: number;
}

/** Fills its parent, whose own drawing shows while the image is loading, missing or broken. */
export const CoverImage = memo(function CoverImage({
  url,
  blurRadius,
}: CoverImageProps): ReactElement | null {
  const uri = useImageUrl(url);
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      blurRadius={blurRadius}
      onError={() => setFailedUri(uri)}
      style={styles.image}
    />
  );
});

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
