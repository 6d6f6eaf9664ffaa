import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { closeHttpServer, getLoopbackUrl, listenOnLoopback, LOOPBACK_HOST } from './http-server';
import { renderInboxPage } from './inbox-page';
import { waitUntil } from './wait-until';

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface Inbox {
  smtpUrl: string;
  pageUrl: string;
  /** Every message received so far, oldest first. */
  messages: readonly InboxMessage[];
  /** Runs `requestCode`, then returns the code of the next sign-in mail to `email`. */
  receiveSignInCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
  stop(): Promise<void>;
}

const SIGN_IN_CODE_PATTERN = /\b\d{6,}\b/;

function createSmtpServer(onMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source.toString()))
        .then(({ subject = '', text = '', html = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            onMessage({ recipient: address, subject, text, html, receivedAt: new Date() });
          }
          callback();
        }, callback);
    },
  });
}

/** Starts an SMTP server that keeps mail in memory, and a web page that lists it. */
export async function startInbox(pagePort = 0): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const pageServer = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
    response.end(renderInboxPage(messages));
  });
  const pageUrl = getLoopbackUrl(await listenOnLoopback(pageServer, pagePort));
  const smtpServer = createSmtpServer((message) => messages.push(message));
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const smtpPort = await listenOnLoopback(smtpServer.server);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    pageUrl,
    messages,
    async receiveSignInCode(email, requestCode) {
      const startIndex = messages.length;
      await requestCode();
      return waitUntil(`a sign-in code for ${email}`, () =>
        messages
          .slice(startIndex)
          .filter((message) => message.recipient === email.trim().toLowerCase())
          .map((message) => SIGN_IN_CODE_PATTERN.exec(message.subject)?.[0])
          .find(Boolean),
      );
    },
    async stop() {
      await closeHttpServer(pageServer);
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
