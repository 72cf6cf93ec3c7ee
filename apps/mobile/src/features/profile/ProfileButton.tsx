import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, sizes, Touchable } from '../../ui/index.ts';
import { useProfile } from '../account/index.ts';

const AVATAR_SIZE = 36;

export function ProfileButton(): ReactElement {
  const profile = useProfile();
  return (
    <Touchable
      role="button"
      aria-label="My profile"
      onPress={() => router.push('/profile')}
      style={styles.button}
    >
      <Avatar name={profile.display_name} url={profile.avatar_url} size={AVATAR_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
