import { getTitleType, type TitleKey } from '@tracker/core/catalogue';
import { SERVER_KIND_LABELS, type TitleHolding } from '@tracker/core/media-servers';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import {
  Button,
  Card,
  ErrorState,
  ListRow,
  ListSkeleton,
  Notice,
  Section,
  showErrorToast,
} from '../../../ui/index.ts';
import { useTitleDetails } from '../../catalogue/index.ts';
import { useHeldTitleStore } from '../contexts.ts';
import { SERVERS_HREF } from '../hrefs.ts';
import { useServerLinks, useTitleHoldings } from '../queries.ts';
import { useIsTitleHeld } from './held-title-hooks.ts';

function HoldingRow({ holding }: { holding: TitleHolding }): ReactElement {
  const { name, item_url: itemUrl } = holding;
  const kindLabel = SERVER_KIND_LABELS[holding.kind];

  function openItem(url: string): void {
    Linking.openURL(url).catch(() => showErrorToast(`Could not open ${kindLabel}`));
  }

  return (
    <ListRow
      icon="server"
      title={name}
      subtitle={name === kindLabel ? undefined : kindLabel}
      trailing={
        itemUrl !== null && (
          <Button
            label="Open"
            accessibilityLabel={`Open in ${kindLabel}, on ${name}`}
            icon="external-link"
            variant="secondary"
            size="small"
            onPress={() => openItem(itemUrl)}
          />
        )
      }
    />
  );
}

function Holdings({ titleKey }: { titleKey: TitleKey }): ReactElement {
  // The backend matches items to the titles it has cached, and the details request caches this one.
  const areDetailsPending = useTitleDetails(titleKey).isPending;
  const { data: holdings, error, refetch } = useTitleHoldings(titleKey, !areDetailsPending);
  const heldTitleStore = useHeldTitleStore();
  const isKnownHeld = useIsTitleHeld(titleKey);

  useEffect(() => {
    if (holdings) heldTitleStore.getState().setIsHeld(titleKey, holdings.length > 0);
  }, [heldTitleStore, titleKey, holdings]);

  if (!holdings) {
    if (!error) return <ListSkeleton rowCount={1} leading="none" />;
    if (isKnownHeld) return <Notice icon="server" message="On one of your servers" />;
    return <ErrorState isCompact error={error} onRetry={() => void refetch()} />;
  }
  if (holdings.length === 0) return <Notice icon="server" message="Not on your servers" />;
  return (
    <Card variant="rows">
      {holdings.map((holding) => (
        <HoldingRow key={holding.link_id} holding={holding} />
      ))}
    </Card>
  );
}

/** The "On my servers" section of Title Detail. Renders nothing for a book. */
export function OnMyServers({ titleKey }: { titleKey: TitleKey }): ReactElement | null {
  const { data: links } = useServerLinks();
  if (getTitleType(titleKey) === 'book') return null;
  const hasNoItems = links?.every((link) => link.last_sync === null);
  const hasNoLinks = links?.length === 0;
  return (
    <Section title="On my servers">
      {hasNoItems ? (
        <Notice
          icon="server"
          message={hasNoLinks ? 'Have Plex, Jellyfin or Xtream?' : 'No server has synced yet'}
          action={{
            label: hasNoLinks ? 'Link a server' : 'My Servers',
            onPress: () => router.push(SERVERS_HREF),
          }}
        />
      ) : (
        <Holdings titleKey={titleKey} />
      )}
    </Section>
  );
}
