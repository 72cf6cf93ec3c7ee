import type { ServerLink } from '@tracker/core/media-servers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Column,
  Dialog,
  Divider,
  ErrorState,
  ListRow,
  showErrorToast,
  SwitchRow,
} from '../../../ui/index.ts';
import type { ServerOptionProps } from '../../media-servers/index.ts';
import { getImportHref } from '../hrefs.ts';
import { describeImport } from '../import-text.ts';
import { useImportReport } from '../queries.ts';
import { useSetWatchedState, useWatchedState } from './queries.ts';

interface EnableDialogProps {
  link: ServerLink;
  onCancel: () => void;
  onEnabled: () => void;
}

function EnableDialog({ link, onCancel, onEnabled }: EnableDialogProps): ReactElement {
  const [isPrivate, setIsPrivate] = useState(true);
  const update = useSetWatchedState(link.id);

  function enableWatchedState(): void {
    const settings = { is_enabled: true, is_private: isPrivate };
    update.mutate(settings, { onSuccess: onEnabled, onError: showErrorToast });
  }

  return (
    <Dialog
      isOpen
      title="Import what you watch?"
      message={`Each sync adds the films and episodes you watched on ${link.name}, with their dates. Nothing changes on the server, and what you unmark or remove here stays that way.`}
      confirmLabel="Turn on"
      isBusy={update.isPending}
      onConfirm={enableWatchedState}
      onCancel={onCancel}
    >
      <SwitchRow
        label="Keep new titles private"
        subtitle="Otherwise friends see them on your profile"
        isChecked={isPrivate}
        onChange={setIsPrivate}
      />
    </Dialog>
  );
}

function WatchedImportRow({ importId }: { importId: number }): ReactElement {
  const { data: report } = useImportReport(importId);
  return (
    <ListRow
      title="Watched titles"
      subtitle={report && describeImport(report)}
      onPress={() => router.push(getImportHref(importId))}
    />
  );
}

export function WatchedStateOption({
  link,
  isSyncing,
  startSync,
}: ServerOptionProps): ReactElement {
  const { data: settings, error, refetch } = useWatchedState(link.id);
  const update = useSetWatchedState(link.id);
  const [isEnabling, setIsEnabling] = useState(false);

  function toggleWatchedState(isEnabled: boolean): void {
    if (isEnabled) setIsEnabling(true);
    else update.mutate({ is_enabled: false, is_private: true }, { onError: showErrorToast });
  }

  function finishEnabling(): void {
    setIsEnabling(false);
    startSync();
  }

  return (
    <Column>
      <Divider />
      <SwitchRow
        label="Import what I watch"
        subtitle="At each sync"
        isChecked={settings?.is_enabled ?? false}
        isDisabled={!settings || update.isPending}
        onChange={toggleWatchedState}
      />
      {error && !settings && <ErrorState isCompact error={error} onRetry={() => void refetch()} />}
      {/* Mounting again after a sync refetches the totals. */}
      {settings?.import_id && !isSyncing ? (
        <WatchedImportRow importId={settings.import_id} />
      ) : null}
      {isEnabling && (
        <EnableDialog
          link={link}
          onCancel={() => setIsEnabling(false)}
          onEnabled={finishEnabling}
        />
      )}
    </Column>
  );
}
