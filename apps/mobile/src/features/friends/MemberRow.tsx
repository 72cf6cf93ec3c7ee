import type { PublicMember } from '@tracker/core/account';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, joinDetails, Row, spacing, Text, Touchable } from '../../ui/index.ts';
import { openMemberProfile } from './navigation.ts';

interface MemberRowProps {
  /** Only a friend has a `display_name`. */
  member: PublicMember & { display_name?: string };
  caption?: string;
  /** Moves to a line of its own when the name needs the width. */
  trailing?: ReactNode;
}

/** A member's avatar and name, which open their profile. */
export function MemberRow({ member, caption, trailing }: MemberRowProps): ReactElement {
  const handle = `@${member.handle}`;
  const details = caption ?? (member.display_name && handle);
  return (
    <Row gap="sm" justify="flex-end" isWrapping style={styles.row}>
      <Touchable
        role="link"
        aria-label={joinDetails([member.display_name ?? handle, details])}
        onPress={() => openMemberProfile(member)}
        style={[styles.link, member.display_name !== undefined && styles.wrappingLink]}
      >
        <Avatar name={member.display_name ?? member.handle} url={member.avatar_url} />
        <Column style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {member.display_name ?? handle}
          </Text>
          {details ? (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const MIN_LINK_WIDTH = 170;

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexShrink: 1,
  },
  // A display name can wrap between words. A handle cannot, so it keeps its full width.
  wrappingLink: { flexBasis: MIN_LINK_WIDTH },
  names: { flexShrink: 1 },
});
