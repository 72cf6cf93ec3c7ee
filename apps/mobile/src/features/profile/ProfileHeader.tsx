import type { Profile } from '@tracker/core/account';
import { getGenreLabel } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { Avatar, Column, joinDetails, Row, Text, useIsTextLarge } from '../../ui/index.ts';

interface ProfileHeaderProps {
  member: Pick<Profile, 'display_name' | 'handle' | 'avatar_url' | 'favourite_genres'>;
}

const AVATAR_SIZE = 84;
const MAX_LARGE_NAME_LENGTH = 12;

export function ProfileHeader({ member }: ProfileHeaderProps): ReactElement {
  const { display_name: name, favourite_genres: genres } = member;
  const isTextLarge = useIsTextLarge();
  const Layout = isTextLarge ? Column : Row;
  return (
    <Column gap="md">
      <Layout gap="lg">
        <Avatar name={name} url={member.avatar_url} size={AVATAR_SIZE} />
        <Column isFlexible={!isTextLarge}>
          <Text
            role="heading"
            aria-level={2}
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
          >
            {name}
          </Text>
          <Text color="textMuted">@{member.handle}</Text>
        </Column>
      </Layout>
      {genres.length > 0 && (
        <Text variant="caption" color="textMuted">
          {joinDetails(genres.map(getGenreLabel))}
        </Text>
      )}
    </Column>
  );
}
