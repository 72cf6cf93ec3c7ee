import type { TitleKey } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { Column, formatRelativeTime, Section } from '../../ui/index.ts';
import { MemberRow } from '../friends/index.ts';
import { useTitleRecommendations } from './queries.ts';
import { RecommendationNote } from './RecommendationNote.tsx';

/** Title Detail's section of who recommended the title. Absent when nobody did. */
export function RecommendedBy({ titleKey }: { titleKey: TitleKey }): ReactElement | null {
  const { data: recommendations = [] } = useTitleRecommendations(titleKey);
  if (recommendations.length === 0) return null;
  return (
    <Section title="Recommended by">
      {recommendations.map(({ id, sender, note, created_at }) => (
        <Column key={id}>
          <MemberRow member={sender} caption={formatRelativeTime(created_at)} />
          <RecommendationNote note={note} />
        </Column>
      ))}
    </Section>
  );
}
