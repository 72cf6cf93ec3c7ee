import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { Button, showErrorToast, showToast } from '../../ui/index.ts';
import { useFriendList } from './queries.ts';

export function InviteButton({ style }: { style?: ViewStyle }): ReactElement | null {
  const { shareLink } = useServices();
  const inviteUrl = useFriendList().data?.invite_url;

  async function shareInvite(url: string): Promise<void> {
    const outcome = await shareLink({ text: 'Be my friend on Movie Book Tracker:', url });
    if (outcome === 'copied') showToast('Invite link copied');
  }

  if (!inviteUrl) return null;
  return (
    <Button
      label="Invite"
      accessibilityLabel="Invite a friend with a link"
      icon="share"
      variant="secondary"
      size="small"
      onPress={() => void shareInvite(inviteUrl).catch(showErrorToast)}
      style={style}
    />
  );
}
