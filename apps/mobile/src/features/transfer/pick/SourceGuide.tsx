import { FILE_SOURCE_LABELS, fileSourceSchema, type FileSource } from '@tracker/core/transfer';
import type { ReactElement } from 'react';
import { Card, ListRow, Section } from '../../../ui/index.ts';
import { SOURCE_ICONS } from '../import-text.ts';

const EXPORT_DIRECTIONS: Record<FileSource, string> = {
  letterboxd: 'On the website: Settings, Data, Export your data',
  goodreads: 'On the website: My Books, Import and export',
  storygraph: 'Manage Account, Export StoryGraph Library',
  imdb: 'On the website: export Your Ratings and Your Watchlist',
  trakt: 'On the website: Settings, Data, Export',
  tvtime: 'The ZIP file that you saved from your data request',
  movie_book_tracker: 'In this app: Settings, Export',
};

export function SourceGuide(): ReactElement {
  return (
    <Section title="Where to get your export">
      <Card variant="rows">
        {fileSourceSchema.options.map((source) => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={FILE_SOURCE_LABELS[source]}
            subtitle={EXPORT_DIRECTIONS[source]}
          />
        ))}
      </Card>
    </Section>
  );
}
