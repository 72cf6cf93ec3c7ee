import type { ReactElement } from 'react';
import { ErrorState, formatCount, Notice, Screen } from '../../../ui/index.ts';
import { IMPORT_HREF } from '../hrefs.ts';
import { getImportName } from '../import-text.ts';
import { ImportLoadState } from '../ImportLoadState.tsx';
import { useImportReport } from '../queries.ts';
import { SkippedRows } from '../SkippedRows.tsx';
import { ImportStatus } from './ImportStatus.tsx';
import { RowTotals } from './RowTotals.tsx';
import { UndoImportRow } from './UndoImportRow.tsx';

export function ImportReportScreen({ importId }: { importId: number }): ReactElement {
  const { data: report, error, refetch } = useImportReport(importId);
  if (!report) {
    return (
      <Screen title="Import" backHref={IMPORT_HREF}>
        <ImportLoadState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  const unnumberedCount = report.unnumbered_episode_count;
  return (
    <Screen title={getImportName(report)} backHref={IMPORT_HREF}>
      {error && <ErrorState isCompact error={error} onRetry={() => void refetch()} />}
      <ImportStatus record={report} />
      <RowTotals record={report} />
      {unnumberedCount > 0 && (
        <Notice
          message={`${formatCount(unnumberedCount, 'episode')} of imported series could not be found in the catalogue, and stayed unmarked.`}
        />
      )}
      <SkippedRows groups={report.skip_groups} />
      <UndoImportRow record={report} />
    </Screen>
  );
}
