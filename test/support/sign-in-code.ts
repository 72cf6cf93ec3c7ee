import type { ReceivedMail } from './smtp-server.ts';

/** The code in the latest of `messages` that was sent to `email`. */
export function readSignInCode(messages: ReceivedMail[], email: string) {
  const message = messages.findLast(({ recipients }) => recipients.includes(email));
  const code = /sign-in code is (\d{6})/.exec(message?.source ?? '')?.[1];
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}
