import { createTransport } from 'nodemailer';

import type { Config } from '../config';
import type { Logger } from '../logger';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** No method rejects: an SMTP failure is logged and reported as `false`. */
export interface Mailer {
  /** Connects and authenticates without sending. */
  checkConnection(): Promise<boolean>;
  sendMail(mail: Mail): Promise<boolean>;
  /** Waits for the mails that are being sent. */
  close(): Promise<void>;
}

export function createMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>, logger: Logger): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const pendingOperations = new Set<Promise<unknown>>();

  async function awaitOperation(operation: Promise<unknown>): Promise<boolean> {
    pendingOperations.add(operation);
    try {
      await operation;
      return true;
    } catch (error) {
      logger.error({ err: error }, 'SMTP request failed');
      return false;
    } finally {
      pendingOperations.delete(operation);
    }
  }

  return {
    checkConnection: () => awaitOperation(transport.verify()),
    sendMail: (mail) => awaitOperation(transport.sendMail({ ...mail, from: config.mailFrom })),
    async close() {
      await Promise.allSettled(pendingOperations);
      transport.close();
    },
  };
}
