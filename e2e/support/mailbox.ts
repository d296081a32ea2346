import type { Readable } from 'node:stream';

import { expect } from '@playwright/test';

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

const MESSAGE_PATTERN = /^To: (.*)\nSubject: (.*)\n\n([^]*?)\n-- end of message$/gm;
const DELIVERY_TIMEOUT_MS = 30_000;

/** The messages that the worker sent, parsed from the output of `dev_server.mail_sink`. */
export class Mailbox {
  private output = '';

  constructor(mailSinkOutput: Readable) {
    mailSinkOutput.setEncoding('utf8').on('data', (chunk: string) => (this.output += chunk));
  }

  getMessages(recipient: string): MailMessage[] {
    return [...this.output.matchAll(MESSAGE_PATTERN)]
      .map(([, to = '', subject = '', body = '']) => ({ recipient: to, subject, body }))
      .filter((message) => message.recipient === recipient);
  }

  /** Waits for the message at `messageIndex` among those to `recipient` and returns its code. */
  async readCode(recipient: string, messageIndex = 0): Promise<string> {
    const findCode = () => this.getMessages(recipient)[messageIndex]?.body.match(/\b\d{8}\b/)?.[0];
    await expect
      .poll(findCode, {
        message: `Expected a code in message ${messageIndex} to ${recipient}`,
        timeout: DELIVERY_TIMEOUT_MS,
      })
      .toBeDefined();
    return String(findCode());
  }
}
