import { zodResolver } from '@hookform/resolvers/zod';
import {
  createSessionRoute,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@tracker/core/account';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { SignInResult } from '../../../platform/auth-provider.ts';
import { Button, fonts, Row, showToast, Text, TextField } from '../../../ui/index.ts';
import { getSignInErrorMessage, type SignInClient } from './sign-in-client.ts';

interface CodeStepProps {
  client: SignInClient;
  email: string;
  onSignedIn: (result: SignInResult) => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  client,
  email,
  onSignedIn,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const [isResending, setIsResending] = useState(false);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(createSessionRoute.body),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  function showError(error: unknown): void {
    setError('code', { message: getSignInErrorMessage(error) });
  }

  const submitCode = handleSubmit(({ code }) =>
    client.submitCode(email, code).then(onSignedIn, showError),
  );

  function submitForm(): void {
    if (!formState.isSubmitting) void submitCode();
  }

  function changeCode(text: string): void {
    field.onChange(text);
    if (signInCodeSchema.safeParse(text).success) submitForm();
  }

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await client.requestCode(email);
      reset();
      showToast('New code sent');
    } catch (error) {
      showError(error);
    } finally {
      setIsResending(false);
    }
  }

  return (
    <>
      <Text color="textMuted">
        Enter the six-digit code sent to <Text variant="strong">{email}</Text>
      </Text>
      <TextField
        ref={field.ref}
        label="Code"
        hint={`Valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Check your spam too.`}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.codeInput}
      />
      <Button label="Continue" isBusy={formState.isSubmitting} onPress={submitForm} />
      <Row justify="center" isWrapping>
        <Button
          label="Send a new code"
          variant="ghost"
          size="small"
          isBusy={isResending}
          onPress={() => void resendCode()}
        />
        <Button label="Change address" variant="ghost" size="small" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontFamily: fonts.medium, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
