import { useMutation } from '@tanstack/react-query';
import { createExportArchive, createExportRoute } from '@tracker/core/transfer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { ListRow, showErrorToast } from '../../ui/index.ts';
import { useSyncNow } from '../sync/index.ts';
import { IMPORT_HREF } from './hrefs.ts';
import { LONG_REQUEST_OPTIONS } from './upload-import.ts';

function ExportRow(): ReactElement {
  const api = useApi();
  const syncNow = useSyncNow();
  const { fileSharer } = useServices();
  const { mutate: exportData, isPending } = useMutation({
    async mutationFn() {
      // Unsent edits belong in the export, so a failed sync fails it too.
      await syncNow();
      const document = await api.callRoute(createExportRoute, {}, LONG_REQUEST_OPTIONS);
      const archive = await createExportArchive(document);
      await fileSharer.shareFile({ ...archive, mimeType: 'application/zip' });
    },
    onError: showErrorToast,
  });
  return (
    <ListRow
      icon="share"
      title="Export"
      subtitle={isPending ? 'Preparing your export…' : 'Everything you own, in one ZIP file'}
      isDisabled={isPending}
      onPress={() => exportData()}
    />
  );
}

export function TransferSettingsRows(): ReactElement {
  return (
    <>
      <ListRow
        icon="download"
        title="Import"
        subtitle="Your history from other services"
        onPress={() => router.push(IMPORT_HREF)}
      />
      <ExportRow />
    </>
  );
}
