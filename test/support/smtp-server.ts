import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** Headers and body as transmitted. */
  source: string;
}

export async function startSmtpServer() {
  const messages: ReceivedMail[] = [];
  let isRefusingConnections = false;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      callback(isRefusingConnections ? new Error('Service not available') : undefined);
    },
    onData(stream, session, callback) {
      void text(stream).then((source) => {
        messages.push({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          source,
        });
        callback();
      });
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    setIsRefusingConnections(isRefusing: boolean) {
      isRefusingConnections = isRefusing;
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
