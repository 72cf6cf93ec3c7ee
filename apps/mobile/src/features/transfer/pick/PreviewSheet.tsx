import { DEFAULT_IMPORT_OPTIONS, FILE_SOURCE_LABELS } from '@tracker/core/transfer';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../../platform/error-message.ts';
import {
  Button,
  Column,
  formatCount,
  Notice,
  ProgressBar,
  Sheet,
  Text,
} from '../../../ui/index.ts';
import { useStartImport } from '../queries.ts';
import { SkippedRows } from '../SkippedRows.tsx';
import type { PickedImport } from './pick-import.ts';
import { PreviewCounts } from './PreviewCounts.tsx';
import { PreviewOptions } from './PreviewOptions.tsx';

interface PreviewSheetProps {
  picked: PickedImport;
  onClose: () => void;
  onStarted: (importId: number) => void;
}

function listWarnings({ content, summary }: PickedImport): string[] {
  const warnings = content.warnings.map(({ message }) => message);
  if (summary.rated_episodes === 0) return warnings;
  const episodes = formatCount(summary.rated_episodes, 'rated episode');
  return [`${episodes} will be marked as watched. Episode ratings are not kept.`, ...warnings];
}

export function PreviewSheet({ picked, onClose, onStarted }: PreviewSheetProps): ReactElement {
  const { content, summary, plan } = picked;
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [uploadPercent, setUploadPercent] = useState(0);
  const upload = useStartImport();

  function startImport(): void {
    setUploadPercent(0);
    upload.mutate(
      { content, plan, options, onProgress: setUploadPercent },
      { onSuccess: onStarted },
    );
  }

  const footer = (
    <Column gap="sm">
      {upload.error && (
        <Notice tone="danger" icon="circle-alert" message={getErrorMessage(upload.error)} />
      )}
      {upload.isPending && (
        <>
          <Text variant="caption" color="textMuted">
            Sending. Keep the app open for a moment.
          </Text>
          <ProgressBar label="Upload progress" percent={uploadPercent} />
        </>
      )}
      <Button
        label={`Import ${formatCount(content.items.length, 'title')}`}
        isBusy={upload.isPending}
        onPress={startImport}
      />
    </Column>
  );

  return (
    <Sheet
      isOpen
      title={`From ${FILE_SOURCE_LABELS[content.source]}`}
      footer={footer}
      onClose={upload.isPending ? noop : onClose}
    >
      <Column gap="lg">
        <PreviewCounts summary={summary} />
        <PreviewOptions
          summary={summary}
          options={options}
          onChange={upload.isPending ? noop : (changes) => setOptions({ ...options, ...changes })}
        />
        {listWarnings(picked).map((message) => (
          <Notice key={message} message={message} />
        ))}
        <SkippedRows groups={plan.skipGroups} />
      </Column>
    </Sheet>
  );
}
