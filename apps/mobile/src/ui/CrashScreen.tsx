import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from './Flex.tsx';
import { EmptyState } from './States.tsx';
import { ThemeContext, useDeviceTheme } from './theme.ts';

/** Replaces a route that threw while rendering, so it relies on no provider above it. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const theme = useDeviceTheme();
  return (
    <ThemeContext value={theme}>
      <Column
        role="alert"
        isFlexible
        justify="center"
        style={{ backgroundColor: theme.colors.background }}
      >
        <EmptyState
          icon="triangle-alert"
          title="Something went wrong"
          message="This screen could not be shown. Your library is safe."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Column>
    </ThemeContext>
  );
}
