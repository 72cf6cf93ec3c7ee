import type { TrackedTitle } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card } from '../../../ui/index.ts';
import { SeriesProgressSummary } from '../episodes/SeriesProgressSummary.tsx';
import { getEpisodesHref } from '../title-href.ts';

export function EpisodesLink({ title }: { title: TrackedTitle }): ReactElement {
  return (
    <Card>
      <SeriesProgressSummary title={title} />
      <Button
        label="Episodes"
        icon="list-checks"
        variant="secondary"
        size="small"
        onPress={() => router.push(getEpisodesHref(title.id))}
      />
    </Card>
  );
}
