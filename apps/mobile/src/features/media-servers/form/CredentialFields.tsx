import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { SegmentedControl } from '../../../ui/index.ts';
import { usesPlexAccount, usesToken, type ServerFormValues } from './server-form.ts';
import { ServerTextField } from './ServerTextField.tsx';

const METHOD_OPTIONS = [
  { value: 'token', label: 'Use a token' },
  { value: 'password', label: 'Sign in' },
] as const;

const PLEX_TOKEN_HINT =
  'In Plex, choose Get Info on any film, then View XML. The token ends that link.';
const JELLYFIN_TOKEN_HINT = 'An access token, or a key from Dashboard, API Keys.';

interface CredentialFieldsProps {
  /** When editing, a blank field keeps the saved credential. */
  isOptional: boolean;
  needsVerificationCode: boolean;
  onSubmit: () => void;
}

export function CredentialFields({
  isOptional,
  needsVerificationCode,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const { control, setFocus, clearErrors } = useFormContext<ServerFormValues>();
  const kind = useWatch({ control, name: 'kind' });
  const { field: methodField } = useController({ control, name: 'method' });
  const login = { kind, method: methodField.value };
  const placeholder = isOptional ? 'Unchanged' : undefined;

  function changeMethod(method: ServerFormValues['method']): void {
    methodField.onChange(method);
    clearErrors();
  }

  return (
    <>
      {kind !== 'xtream' && (
        <SegmentedControl
          label="How to connect"
          options={METHOD_OPTIONS}
          value={login.method}
          onChange={changeMethod}
        />
      )}
      {usesToken(login) ? (
        <ServerTextField
          name="token"
          label="Token"
          hint={kind === 'plex' ? PLEX_TOKEN_HINT : JELLYFIN_TOKEN_HINT}
          placeholder={placeholder}
          secureTextEntry
          enterKeyHint="go"
          onSubmitEditing={onSubmit}
        />
      ) : (
        <>
          <ServerTextField
            name="username"
            label="Username"
            hint={
              usesPlexAccount(login) ? 'Or the e-mail address of your Plex account.' : undefined
            }
            placeholder={placeholder}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <ServerTextField
            name="password"
            label="Password"
            hint={usesPlexAccount(login) ? 'Sent only to plex.tv, and never saved.' : undefined}
            placeholder={placeholder}
            secureTextEntry
            enterKeyHint="go"
            onSubmitEditing={onSubmit}
          />
        </>
      )}
      {needsVerificationCode && usesPlexAccount(login) && (
        <ServerTextField
          name="verificationCode"
          label="Two-factor code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          enterKeyHint="go"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
