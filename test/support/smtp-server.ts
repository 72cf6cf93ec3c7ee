import type { AddressInfo, Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  connectionId: string;
  /** Headers and body as transmitted. */
  source: string;
}

export async function startSmtpServer() {
  const messages: ReceivedMail[] = [];
  let isRefusingConnections = false;
  let onHang: (() => void) | undefined;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      callback(isRefusingConnections ? new Error('Service not available') : undefined);
    },
    onMailFrom(_address, _session, callback) {
      (onHang ?? callback)();
      onHang = undefined;
    },
    onData(stream, session, callback) {
      void text(stream).then((source) => {
        messages.push({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          connectionId: session.id,
          source,
        });
        callback();
      });
    },
  });
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as AddressInfo;

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    countOpenConnections: () => sockets.size,
    closeConnections,
    /** Resolves when the next message begins. Its connection then gets no further reply. */
    hangOnNextMessage: () => new Promise<void>((resolve) => (onHang = resolve)),
    setIsRefusingConnections(isRefusing: boolean) {
      isRefusingConnections = isRefusing;
      if (isRefusing) closeConnections();
    },
    stop() {
      closeConnections();
      return new Promise<void>((resolve) => server.close(resolve));
    },
  };
}
