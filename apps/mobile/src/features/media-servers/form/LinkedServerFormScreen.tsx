import type { ReactElement } from 'react';
import { EmptyState, ErrorState, goBack, ListSkeleton, Screen } from '../../../ui/index.ts';
import { SERVERS_HREF } from '../hrefs.ts';
import { useServerLinks } from '../queries.ts';
import { FORM_TITLES, ServerFormScreen } from './ServerFormScreen.tsx';

interface LinkedServerFormScreenProps {
  mode: 'edit' | 'sign-in';
  linkId: string;
}

function MissingLinkState(): ReactElement {
  const { isPending, error, refetch } = useServerLinks();
  if (isPending) return <ListSkeleton rowCount={3} leading="none" />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <EmptyState
      icon="server"
      title="This server is no longer linked"
      action={{ label: 'My Servers', onPress: () => goBack(SERVERS_HREF) }}
    />
  );
}

/** Loads a link, then shows its form. */
export function LinkedServerFormScreen({
  mode,
  linkId,
}: LinkedServerFormScreenProps): ReactElement {
  const link = useServerLinks().data?.find(({ id }) => id === linkId);
  if (link) return <ServerFormScreen key={link.id} mode={mode} link={link} />;
  return (
    <Screen title={FORM_TITLES[mode]} backHref={SERVERS_HREF}>
      <MissingLinkState />
    </Screen>
  );
}
