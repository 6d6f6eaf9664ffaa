import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

import { getListeningPort } from '../../src/http/listening-port';

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

/** Starts an SMTP server on loopback. After `stop`, `start` listens on the same port again. */
export async function startSmtpInbox() {
  const unreadMails: { recipients: string[]; mail: Email }[] = [];
  let smtpServer: SMTPServer;
  let port = 0;

  async function startListening() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, session, callback) {
        unreadMails.push({
          recipients: session.envelope.rcptTo.map((recipient) => recipient.address),
          mail: await PostalMime.parse(await buffer(stream)),
        });
        callback();
      },
    });
    // A killed server process resets its connection.
    smtpServer.on('error', () => {});
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
    port = getListeningPort(smtpServer.server);
  }

  await startListening();
  return {
    url: `smtp://127.0.0.1:${port}`,
    start: startListening,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    countUnreadMails: (address: string) =>
      unreadMails.filter(({ recipients }) => recipients.includes(address)).length,
    /** Waits for the oldest unread mail to `address`, and removes it from the inbox. */
    readMail: (address: string) =>
      vi.waitUntil(
        () => {
          const index = unreadMails.findIndex(({ recipients }) => recipients.includes(address));
          return index >= 0 && unreadMails.splice(index, 1)[0].mail;
        },
        { timeout: 20_000, interval: 10 },
      ),
  };
}
