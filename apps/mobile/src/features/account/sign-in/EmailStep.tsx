import { zodResolver } from '@hookform/resolvers/zod';
import { requestSignInCodeRoute } from '@tracker/core/account';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, TextField } from '../../../ui/index.ts';
import { getSignInErrorMessage, type SignInClient } from './sign-in-client.ts';

interface EmailStepProps {
  client: SignInClient;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ client, initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestSignInCodeRoute.body),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await client.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getSignInErrorMessage(error) });
    }
  });

  function submitForm(): void {
    if (!formState.isSubmitting) void sendCode();
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label="E-mail address"
        hint="We send you a code. If you are new, this creates your account."
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <Button label="Send code" isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
