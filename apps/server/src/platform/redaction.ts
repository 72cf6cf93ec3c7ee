const MAX_TEXT_LENGTH = 4_000;
const MAX_CAUSE_DEPTH = 3;

/** Applied in order. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // A URL keeps its scheme and host. Its credentials, path and query can each hold a secret.
  [/\b(https?|smtps?|postgres(?:ql)?):\/\/(?:[^\s/]*@)?([^\s/?#"']*)[^\s"']*/g, '$1://$2'],
  [/[\w.+%'-]{1,64}(?:@|%40)[\w-]+(?:\.[\w-]+)+/g, '[email]'],
  [/Expo(?:nent)?PushToken\[[^\]]*\]/g, '[token]'],
  // Session tokens, calendar secrets and API keys, but not a long snake_case identifier.
  [/(?<![\w-])(?!(?:[a-z_]+|[A-Z_]+)(?![\w-]))[\w-]{32,}/g, '[token]'],
  // A sign-in code, but not a catalogue id in a path or a title key.
  [/(?<![\w/:.])\d{6}\b/g, '[code]'],
];

/** For text that a library or an outside service wrote, which can quote any input. */
export function redactText(text: string): string {
  return REPLACEMENTS.reduce(
    (redactedText, [pattern, replacement]) => redactedText.replace(pattern, replacement),
    text.slice(0, MAX_TEXT_LENGTH),
  );
}

interface RedactedError {
  type?: string;
  code?: string;
  message: string;
  stack?: string;
  cause?: RedactedError;
}

/** Copies listed properties only: pg attaches row values to errors, and nodemailer recipients. */
export function redactError(error: unknown, depth = 0): RedactedError {
  if (!(error instanceof Error)) return { message: redactText(String(error)) };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: redactText(error.message),
    stack: error.stack && redactText(error.stack),
    cause: hasCause ? redactError(error.cause, depth + 1) : undefined,
  };
}

/** The redacted messages of `error` and its causes, without stack traces. */
export function describeError(error: unknown): string {
  const messages = [];
  for (let link: RedactedError | undefined = redactError(error); link; link = link.cause) {
    // Node reports a failed connection to a host with several addresses without a message.
    messages.push(link.message || link.code);
  }
  return messages.join(': ');
}
