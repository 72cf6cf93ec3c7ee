import { SIGN_IN_UNAVAILABLE_MESSAGE } from '@tracker/core/account';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../platform/services.ts';
import {
  Button,
  Column,
  Icon,
  Notice,
  Row,
  Screen,
  showErrorToast,
  sizes,
  Text,
  type IconName,
} from '../../../ui/index.ts';
import { startSession, useSessionStore, type SessionEndReason } from '../session/session-store.ts';
import { CoverFan } from './CoverFan.tsx';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'list-checks', text: 'Know which episode is next' },
  { icon: 'users', text: 'Swap favourites with friends' },
  { icon: 'dices', text: 'Let the roulette pick tonight' },
];

const SIGNED_OUT_NOTICE = 'You were signed out. Your edits are safe: sign in again to continue.';

const NOTICES_BY_END_REASON: Partial<Record<SessionEndReason, string>> = {
  revoked: SIGNED_OUT_NOTICE,
  unknownToken: SIGNED_OUT_NOTICE,
  signedOutEverywhere: 'You are signed out on every device.',
  suspended: 'This account is suspended. Sign in to see whom to contact.',
  deleted: 'Your account and its data were deleted.',
};

export function WelcomeScreen(): ReactElement {
  const { authProvider } = useServices();
  const endReason = useSessionStore((state) => state.endReason);
  const notice = endReason && NOTICES_BY_END_REASON[endReason];

  async function signIn(): Promise<void> {
    try {
      const result = await authProvider.signIn();
      if (result) startSession(result);
    } catch {
      showErrorToast(SIGN_IN_UNAVAILABLE_MESSAGE);
    }
  }

  const footer = (
    <Column gap="sm" style={styles.narrowColumn}>
      {notice && <Notice message={notice} />}
      <Button label="Sign in with e-mail" icon="mail" onPress={() => void signIn()} />
      <Text variant="caption" color="textMuted" align="center">
        Free, with no password to remember
      </Text>
    </Column>
  );

  return (
    <Screen variant="bare" footer={footer}>
      <Column gap="sm" justify="center" style={styles.content}>
        <CoverFan />
        <Column gap="xl" align="center" style={styles.narrowColumn}>
          <Column gap="sm">
            <Text variant="strong" color="accentText" align="center">
              Movie Book Tracker
            </Text>
            <Text role="heading" variant="display" align="center">
              Track every film, series and book
            </Text>
          </Column>
          <Column gap="md" style={styles.benefits}>
            {BENEFITS.map(({ icon, text }) => (
              <Row key={icon} gap="md">
                <Icon name={icon} color="accentText" />
                <Text color="textMuted" style={styles.benefitText}>
                  {text}
                </Text>
              </Row>
            ))}
          </Column>
        </Column>
        <authProvider.SignInPrompt />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  narrowColumn: { alignSelf: 'center', width: '100%', maxWidth: sizes.dialog },
  benefits: { maxWidth: '100%' },
  benefitText: { flexShrink: 1 },
});
