import type { ImportRecord } from '@tracker/core/transfer';
import { useState, type ReactElement } from 'react';
import { Card, Dialog, goBack, ListRow, showErrorToast, showToast } from '../../../ui/index.ts';
import { IMPORT_HREF } from '../hrefs.ts';
import { useUndoImport } from '../queries.ts';

function describeUndo({ server_name }: ImportRecord): string {
  const effect =
    'Everything it added is removed. Titles that you have edited since stay, with your edits.';
  return server_name ? `${effect} ${server_name} stops adding what you watch.` : effect;
}

export function UndoImportRow({ record }: { record: ImportRecord }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const undo = useUndoImport(record.id);

  function undoImport(): void {
    undo.mutate(undefined, {
      onError: showErrorToast,
      onSuccess() {
        setIsConfirming(false);
        goBack(IMPORT_HREF);
        showToast('Import undone');
      },
    });
  }

  return (
    <Card variant="rows">
      <ListRow
        isDestructive
        icon="undo"
        title={record.state === 'complete' ? 'Undo this import' : 'Stop and undo this import'}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        isDestructive
        isBusy={undo.isPending}
        title="Undo this import?"
        message={describeUndo(record)}
        confirmLabel="Undo import"
        onConfirm={undoImport}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
