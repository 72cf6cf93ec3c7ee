import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Card, formatCount, ListRow, Screen, Section, showErrorToast } from '../../../ui/index.ts';
import { useUpdateProfile } from '../profile-queries.ts';
import { RegionRow } from '../RegionRow.tsx';
import { useProfile } from '../session/session-context.ts';
import { AccountSection } from './AccountSection.tsx';
import type { UnsentEditsProps } from './unsent-edits.ts';

interface SettingsScreenProps extends UnsentEditsProps {
  /** Rows of other features for the "Where you watch" section. */
  watchingRows?: ReactNode;
  /** Rows of other features for the "General" section. */
  generalRows?: ReactNode;
  /** Rows of other features for the "Your data" section. */
  dataRows: ReactNode;
}

export function SettingsScreen({
  unsentEditCount,
  watchingRows,
  generalRows,
  dataRows,
}: SettingsScreenProps): ReactElement {
  const profile = useProfile();
  const update = useUpdateProfile();
  const pendingRegion = update.isPending ? update.variables.region : undefined;
  const serviceCount = profile.streaming_services.length;

  return (
    <Screen title="Settings" backHref="/profile">
      <Section title="Where you watch">
        <Card variant="rows">
          <RegionRow
            region={pendingRegion ?? profile.region}
            onChange={(region) => void update.mutateAsync({ region }).catch(showErrorToast)}
          />
          <ListRow
            icon="tv"
            title="My streaming services"
            subtitle={serviceCount > 0 ? formatCount(serviceCount, 'service') : 'None chosen yet'}
            onPress={() => router.push('/settings/services')}
          />
          {watchingRows}
        </Card>
      </Section>
      <Section title="General">
        <Card variant="rows">
          {generalRows}
          <ListRow icon="info" title="Credits" onPress={() => router.push('/settings/credits')} />
        </Card>
      </Section>
      <Section title="Your data">
        <Card variant="rows">{dataRows}</Card>
      </Section>
      <AccountSection unsentEditCount={unsentEditCount} />
    </Screen>
  );
}
