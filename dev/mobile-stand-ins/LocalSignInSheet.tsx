import { emailSchema } from '@tracker/core/account';
import {
  getSignInErrorMessage,
  type SignInFormProps,
} from '@tracker/mobile/src/features/account/index.ts';
import { createApiClient } from '@tracker/mobile/src/platform/api-client.ts';
import { useServices } from '@tracker/mobile/src/platform/services.ts';
import {
  Button,
  Card,
  Divider,
  ListRow,
  Sheet,
  Text,
  TextField,
} from '@tracker/mobile/src/ui/index.ts';
import { useState, type ReactElement } from 'react';
import { DEMO_EMAIL } from '../demo/demo-email.ts';
import { getLatestMailRoute } from '../mailbox-route.ts';

async function readCodeFromMailbox(apiUrl: string, email: string): Promise<string> {
  const api = createApiClient({ baseUrl: apiUrl });
  const { text } = await api.callRoute(getLatestMailRoute, { query: { to: email } });
  const code = /\d{6}/.exec(text)?.[0];
  if (!code) throw new Error(`The latest mail to ${email} holds no sign-in code`);
  return code;
}

/** Signs in through the real backend routes, and reads the code from the development mailbox. */
export function LocalSignInSheet({ client, onFinish }: SignInFormProps): ReactElement {
  const { apiUrl } = useServices();
  const [typedEmail, setTypedEmail] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function signInAs(text: string): Promise<void> {
    const { data: email, error: validationError } = emailSchema.safeParse(text);
    setErrorMessage(validationError?.issues[0]?.message);
    if (!email) return;
    setIsBusy(true);
    try {
      await client.requestCode(email);
      onFinish(await client.submitCode(email, await readCodeFromMailbox(apiUrl, email)));
    } catch (error) {
      setErrorMessage(getSignInErrorMessage(error));
      setIsBusy(false);
    }
  }

  return (
    <Sheet title="Sign in" isOpen onClose={() => onFinish(null)}>
      <Text color="textMuted">In development, no e-mail is sent and no code is needed.</Text>
      <Card variant="rows">
        <ListRow
          icon="library-big"
          title="Demo account"
          subtitle="A full library, with friends"
          isDisabled={isBusy}
          onPress={() => void signInAs(DEMO_EMAIL)}
        />
        <Divider />
        <ListRow
          icon="user-plus"
          title="Fresh account"
          subtitle="Empty, as a new member sees it"
          isDisabled={isBusy}
          onPress={() => void signInAs(`new-${Date.now().toString(36)}@example.org`)}
        />
      </Card>
      <TextField
        label="E-mail address"
        value={typedEmail}
        error={errorMessage}
        onChangeText={setTypedEmail}
        onSubmitEditing={() => void signInAs(typedEmail)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
      />
      <Button label="Continue" isBusy={isBusy} onPress={() => void signInAs(typedEmail)} />
    </Sheet>
  );
}
