import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Card,
  ErrorState,
  formatRelativeTime,
  joinDetails,
  ListRow,
  ListSkeleton,
  Section,
} from '../../../ui/index.ts';
import { getImportHref } from '../hrefs.ts';
import { describeImport, getImportName, SOURCE_ICONS } from '../import-text.ts';
import { useImports } from '../queries.ts';

/** Renders nothing for a member who has no import. */
export function PastImports(): ReactElement | null {
  const { data: imports, error, refetch } = useImports();
  if (imports?.length === 0) return null;

  function renderContent(): ReactElement {
    if (!imports && error)
      return <ErrorState isCompact error={error} onRetry={() => void refetch()} />;
    if (!imports) return <ListSkeleton rowCount={1} leading="none" />;
    return (
      <Card variant="rows">
        {imports.map((record) => (
          <ListRow
            key={record.id}
            icon={SOURCE_ICONS[record.source]}
            title={getImportName(record)}
            subtitle={joinDetails([formatRelativeTime(record.created_at), describeImport(record)])}
            onPress={() => router.push(getImportHref(record.id))}
          />
        ))}
      </Card>
    );
  }

  return <Section title="Your imports">{renderContent()}</Section>;
}
