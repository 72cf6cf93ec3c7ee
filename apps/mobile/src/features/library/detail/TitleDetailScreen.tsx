import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Screen } from '../../../ui/index.ts';
import { TitleLoader } from '../TitleLoader.tsx';
import { EpisodesLink } from './EpisodesLink.tsx';
import { RatingCard } from './RatingCard.tsx';
import { StatusControl } from './StatusControl.tsx';
import { TitleActions } from './TitleActions.tsx';
import { TitleBackdrop, TitleDetailSkeleton, TitleHero } from './TitleHero.tsx';
import { TitleSynopsis } from './TitleSynopsis.tsx';

const MIN_TWO_COLUMN_WIDTH = 900;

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
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <TitleLoader titleKey={titleKey} skeleton={<TitleDetailSkeleton />}>
      {(title) => (
        <Screen
          title={title.title}
          isWide={hasTwoColumns}
          backdrop={<TitleBackdrop title={title} />}
        >
          <TitleHero title={title} />
          <Column gap={hasTwoColumns ? 'xxxl' : 'xl'} style={hasTwoColumns && styles.columns}>
            <Column gap="md" style={hasTwoColumns && styles.controlsColumn}>
              <StatusControl title={title} />
              {title.type === 'series' && <EpisodesLink title={title} />}
              {renderProgress?.(title)}
              <RatingCard title={title} />
              {renderActions && <TitleActions>{renderActions(title)}</TitleActions>}
            </Column>
            <Column gap="xl" isFlexible={hasTwoColumns}>
              <TitleSynopsis title={title} />
              {renderSections(title)}
            </Column>
          </Column>
        </Screen>
      )}
    </TitleLoader>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  controlsColumn: { width: 360 },
});
