import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer, type SmtpMailer } from '../../../../apps/server/src/platform/mailer.ts';
import { startSmtpServer } from '../../../support/smtp-server.ts';

const MESSAGE = { to: 'reader@example.org', subject: 'Subject', text: 'Text' };

let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
let mailer: SmtpMailer;

// Each test starts with one open connection.
beforeEach(async () => {
  smtp = await startSmtpServer();
  mailer = createSmtpMailer(`${smtp.url}?maxConnections=1`, 'tracker@example.org');
  await mailer.sendMail(MESSAGE);
  return async () => {
    mailer.close();
    await smtp.stop();
  };
});

/** Expires the message's timeout as soon as the server hangs. */
function sendToHungServer() {
  const controller = new AbortController();
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  onTestFinished(() => timeoutSpy.mockRestore());
  void smtp.hangOnNextMessage().then(() => controller.abort());
  return mailer.sendMail(MESSAGE);
}

test('later messages reuse the connection', async () => {
  await Promise.all([mailer.sendMail(MESSAGE), mailer.sendMail(MESSAGE)]);
  const [firstId, ...laterIds] = smtp.messages.map(({ connectionId }) => connectionId);
  expect(laterIds).toEqual([firstId, firstId]);
});

test('a message is delivered once after the server has dropped the connection', async () => {
  smtp.closeConnections();
  await mailer.sendMail(MESSAGE);
  expect(smtp.messages).toHaveLength(2);
});

test('a message to a hung server times out', async () => {
  await expect(sendToHungServer()).rejects.toMatchObject({ code: 'EABORT' });
});

test('the message after a timeout is delivered', async () => {
  await Promise.allSettled([sendToHungServer()]);
  await mailer.sendMail(MESSAGE);
  expect(smtp.messages).toHaveLength(2);
});

test('close ends the connection', async () => {
  mailer.close();
  await expect.poll(smtp.countOpenConnections, { timeout: 10_000 }).toBe(0);
});
