import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberGuard } from '../../features/account/index.ts';

// A deep link opens above the tabs, so Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  return (
    <MemberGuard localDataDeleters={[]}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </MemberGuard>
  );
}
