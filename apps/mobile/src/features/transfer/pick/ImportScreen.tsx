import { useMutation } from '@tanstack/react-query';
import { IMPORT_LIMITS, ImportError, MEGABYTE } from '@tracker/core/transfer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ChosenFile } from '../../../platform/file-picker.ts';
import { useServices } from '../../../platform/services.ts';
import {
  Button,
  Card,
  Column,
  formatNumber,
  Notice,
  Screen,
  showErrorToast,
  Text,
} from '../../../ui/index.ts';
import { useProfile } from '../../account/index.ts';
import { getImportHref } from '../hrefs.ts';
import { PastImports } from './PastImports.tsx';
import { readChosenFiles } from './pick-import.ts';
import { PreviewSheet } from './PreviewSheet.tsx';
import { SourceGuide } from './SourceGuide.tsx';

const LIMITS_TEXT = `ZIP, CSV or JSON, up to ${IMPORT_LIMITS.pickedBytes / MEGABYTE} MB and ${formatNumber(IMPORT_LIMITS.itemCount)} titles`;

function describeReadError(error: Error): string {
  return error instanceof ImportError
    ? error.message
    : 'These files could not be opened. Save them to this device and choose them again.';
}

export function ImportScreen(): ReactElement {
  const { filePicker } = useServices();
  const timeZone = useProfile().time_zone;
  const reading = useMutation({
    mutationFn: (files: ChosenFile[]) => readChosenFiles(files, timeZone),
    gcTime: 0,
  });

  async function chooseFiles(): Promise<void> {
    const files = await filePicker.pickFiles();
    if (files.length > 0) reading.mutate(files);
  }

  function openReport(importId: number): void {
    reading.reset();
    router.push(getImportHref(importId));
  }

  return (
    <Screen title="Import" backHref="/settings">
      <Column gap="md">
        <Card>
          <Text role="heading" aria-level={2} variant="display">
            Bring your history
          </Text>
          <Text color="textMuted">
            Choose an export just as you downloaded it. It is read on this device, and you see what
            is in it before anything changes.
          </Text>
          <Button
            label={reading.isPending ? 'Reading your files' : 'Choose files'}
            icon="file-text"
            isBusy={reading.isPending}
            onPress={() => void chooseFiles().catch(showErrorToast)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {LIMITS_TEXT}
          </Text>
        </Card>
        {reading.error && (
          <Notice tone="danger" icon="circle-alert" message={describeReadError(reading.error)} />
        )}
      </Column>
      <PastImports />
      <SourceGuide />
      {reading.data && (
        <PreviewSheet picked={reading.data} onClose={reading.reset} onStarted={openReport} />
      )}
    </Screen>
  );
}
