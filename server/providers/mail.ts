import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../../src/types/limits';
import { invalidField, unavailable } from '../refusal';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: email },
          subject: `${code} is your Indoor Football code`,
          text: [
            `Your sign-in code is ${code}`,
            `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
            'If you did not ask for it, ignore this email.',
          ].join('\n\n'),
        });
      } catch (error) {
        const {
          code: kind,
          command,
          responseCode = 0,
        } = error as { code?: string; command?: string; responseCode?: number };
        if (command === 'RCPT TO' && responseCode >= 500) {
          throw invalidField('email', 'We cannot send email to this address. Check it for mistakes.');
        }
        // The server's own words may quote the address, so they stay out of the log.
        throw unavailable(
          'We could not send the email. Try again.',
          new Error(`SMTP ${kind} ${responseCode}`),
        );
      }
    },
  };
}

/** Local mode without `SMTP_URL`. */
export const terminalMailer: Mailer = {
  async sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};
