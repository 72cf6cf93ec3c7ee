import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

interface VerticalGradientProps extends ViewProps {
  colors: readonly [top: string, bottom: string];
}

/**
 * In a browser LinearGradient measures itself to find its angle, and renders again whenever its
 * screen is shown or covered. A vertical gradient needs neither.
 */
export function VerticalGradient({
  colors,
  style,
  ...viewProps
}: VerticalGradientProps): ReactElement {
  if (Platform.OS !== 'web') {
    return (
      <LinearGradient
        {...viewProps}
        // On iOS the props go straight to a native view, which ignores `aria-hidden`.
        accessibilityElementsHidden={viewProps['aria-hidden']}
        colors={colors}
        style={style}
      />
    );
  }
  const gradientStyle = { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle;
  return <View {...viewProps} style={[style, gradientStyle]} />;
}
