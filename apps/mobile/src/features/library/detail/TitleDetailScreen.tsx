import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { Column, Screen } from '../../../ui/index.ts';
import { TitleLoader } from '../TitleLoader.tsx';
import { EpisodesLink } from './EpisodesLink.tsx';
import { RatingCard } from './RatingCard.tsx';
import { StatusControl } from './StatusControl.tsx';
import { TitleActions } from './TitleActions.tsx';
import { TitleBackdrop, TitleDetailSkeleton, TitleHero } from './TitleHero.tsx';
import { TitleSynopsis } from './TitleSynopsis.tsx';

interface TitleDetailScreenProps {
  titleKey: TitleKey;
  /** Cards between the status buttons and the rating, such as reading progress. */
  renderProgress?: (title: TrackedTitle) => ReactNode;
  /** TitleActionButtons, shown in a row under the rating. */
  renderActions?: (title: TrackedTitle) => ReactNode;
  /** Sections under the synopsis. */
  renderSections: (title: TrackedTitle) => ReactNode;
}

/** The controls come before the synopsis, so that they stay in position while it loads. */
export function TitleDetailScreen({
  titleKey,
  renderProgress,
  renderActions,
  renderSections,
}: TitleDetailScreenProps): ReactElement {
  return (
    <TitleLoader titleKey={titleKey} skeleton={<TitleDetailSkeleton />}>
      {(title) => (
        <Screen title={title.title} backdrop={<TitleBackdrop title={title} />}>
          <TitleHero title={title} />
          <Column gap="md">
            <StatusControl title={title} />
            {title.type === 'series' && <EpisodesLink title={title} />}
            {renderProgress?.(title)}
            <RatingCard title={title} />
            {renderActions && <TitleActions>{renderActions(title)}</TitleActions>}
          </Column>
          <TitleSynopsis title={title} />
          {renderSections(title)}
        </Screen>
      )}
    </TitleLoader>
  );
}
