import type { PublicMember } from '@tracker/core/account';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  joinDetails,
  Row,
  spacing,
  Text,
  Touchable,
  useFontScale,
} from '../../ui/index.ts';
import { openMemberProfile } from './navigation.ts';

interface MemberRowProps {
  /** Only a friend has a `display_name`. */
  member: PublicMember & { display_name?: string };
  caption?: string;
  /** Moves to a line of its own when the name needs the width. */
  trailing?: ReactNode;
}

const MIN_LINK_WIDTH = 170;

/** A member's avatar and name, which open their profile. */
export function MemberRow({ member, caption, trailing }: MemberRowProps): ReactElement {
  const handle = `@${member.handle}`;
  const details = caption ?? (member.display_name && handle);
  const fontScale = useFontScale();
  // A display name can wrap between words. A handle cannot, so it keeps its full width.
  const flexBasis = member.display_name === undefined ? 'auto' : MIN_LINK_WIDTH * fontScale;
  return (
    <Row gap="sm" justify="flex-end" isWrapping style={styles.row}>
      <Touchable
        role="link"
        aria-label={joinDetails([member.display_name ?? handle, details])}
        onPress={() => openMemberProfile(member)}
        style={[styles.link, { flexBasis }]}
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

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // With `flexShrink` too, Yoga would ignore `flexBasis` and never wrap the row.
    flexGrow: 1,
    maxWidth: '100%',
  },
  names: { flexShrink: 1 },
});
