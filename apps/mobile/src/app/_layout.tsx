import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppShell } from '../ui/index.ts';

export { CrashScreen as ErrorBoundary } from '../ui/index.ts';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
