import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Card, IconButton, Row, Screen } from '../../ui/index.ts';
import { SignOutRow, useProfile } from '../account/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { useUnsentEditCount } from '../sync/index.ts';
import { LibrarySummary } from './LibrarySummary.tsx';
import { ProfileHeader } from './ProfileHeader.tsx';

interface MyProfileScreenProps {
  /** Rows that lead to the screens of other features. */
  linkRows?: ReactNode;
}

export function MyProfileScreen({ linkRows }: MyProfileScreenProps): ReactElement {
  const profile = useProfile();
  const unsentEditCount = useUnsentEditCount();
  return (
    <Screen
      title="My profile"
      actions={
        <Row gap="sm">
          <IconButton
            label="Edit profile"
            icon="pencil"
            variant="secondary"
            onPress={() => router.push('/profile/edit')}
          />
          <IconButton
            label="Settings"
            icon="settings"
            variant="secondary"
            onPress={() => router.push('/settings')}
          />
        </Row>
      }
    >
      <ProfileHeader member={profile} />
      <FirstSyncGate>
        <LibrarySummary links={linkRows && <Card variant="rows">{linkRows}</Card>} />
      </FirstSyncGate>
      <Card variant="rows">
        <SignOutRow unsentEditCount={unsentEditCount} />
      </Card>
    </Screen>
  );
}
