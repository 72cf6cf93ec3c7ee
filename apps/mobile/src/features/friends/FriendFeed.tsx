import type { ReactElement } from 'react';
import { Notice, Section } from '../../ui/index.ts';
import { ActivityCard } from './ActivityCard.tsx';
import { openPeopleSearch } from './navigation.ts';
import { PagedRows } from './PagedRows.tsx';
import { useFeed } from './queries.ts';

export function FriendFeed(): ReactElement {
  return (
    <Section title="Friend activity">
      <PagedRows
        query={useFeed()}
        itemsName="activity"
        getKey={({ id }) => id}
        renderItem={(card) => <ActivityCard card={card} isFriendShown />}
        emptyState={
          <Notice
            icon="users"
            message="What your friends watch and read will show here."
            action={{ label: 'Find people', onPress: openPeopleSearch }}
          />
        }
      />
    </Section>
  );
}
