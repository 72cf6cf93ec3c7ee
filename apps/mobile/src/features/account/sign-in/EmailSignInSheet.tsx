import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../ui/index.ts';
import type { SignInFormProps } from './backend-auth-provider.ts';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';

export function EmailSignInSheet({ client, onFinish }: SignInFormProps): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Sheet
      title={isCodeSent ? 'Check your e-mail' : 'Sign in'}
      isOpen
      onClose={() => onFinish(null)}
    >
      {isCodeSent ? (
        <CodeStep
          client={client}
          email={email}
          onSignedIn={onFinish}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailStep client={client} initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Sheet>
  );
}
