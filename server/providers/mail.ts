import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../../src/types/rules/limits';
import { isLoopback } from '../loopback';
import { invalidField, Refusal } from '../refusal';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same for every try, so that a mailbox can drop a repeat after a lost reply. */
  id: string;
  /** A POST to it turns these emails off (RFC 8058). */
  unsubscribeUrl: string;
}

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  /** An address that the server refuses for good is passed over, as trying again cannot help. */
  send(mail: Mail): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  syscall?: string;
}

const SMTP_TIMEOUT_MS = 8000;
/** The time-out is for each step, so a slow server can take this long over an email that does arrive. */
export const EMAIL_JOB_SECONDS = 150;

// As in `550 5.1.1 No such user` (RFC 3463).
const enhancedStatusOf = ({ response = '' }: SmtpError) => /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];

/** A fault on our side or the mail server's, and not in the address. */
export class MailOutage extends Refusal {
  /** The connection broke or fell silent, so the server may have taken the email. */
  readonly mayStillArrive: boolean;
  /** The server's answer was a permanent one. A refused password is not about the email, and passes once mended. */
  readonly isFinal: boolean;

  constructor(
    error: SmtpError,
    /** The whole email went out, and no answer came. */
    readonly isUnacknowledged = false,
  ) {
    const { code, command, responseCode, syscall } = error;
    // The server's own words may quote the address, so they stay out of the log.
    const facts = ['SMTP', code, command, responseCode, enhancedStatusOf(error)].filter(Boolean);
    super('unavailable', 'We could not send the email. Try again.', {}, new Error(facts.join(' ')));
    const hasConnected = code !== 'EDNS' && syscall !== 'connect';
    this.mayStillArrive = command === 'DATA' || (command === 'CONN' && hasConnected && !responseCode);
    this.isFinal = (responseCode ?? 0) >= 500 && code !== 'EAUTH';
  }
}

/** Servers also answer the recipient when they refuse to relay, or refuse the sender or our sign-in. */
function isAboutRecipient(error: SmtpError) {
  const { command, response = '', responseCode = 0 } = error;
  if (command !== 'RCPT TO' || responseCode < 500) return false;
  const status = enhancedStatusOf(error);
  if (status) return /^5\.(1\.([0-46]|10)|2\.[12])$/.test(status) && !/sender/i.test(response);
  return [501, 550, 551, 553].includes(responseCode) && !/relay|auth|sender|rcpthosts/i.test(response);
}

/** Off this machine the password and the codes travel only under TLS, whatever the URL's options say. */
export function withRequiredTls(smtpUrl: string) {
  const url = new URL(smtpUrl);
  if (isLoopback(url.hostname)) return smtpUrl;
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function smtpMailer(url: string, from: string): Mailer {
  const newTransport = () =>
    createTransport({
      url: withRequiredTls(url),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  return {
    async send({ to, subject, text, id, unsubscribeUrl }) {
      const headers = {
        'Auto-Submitted': 'auto-generated',
        // Prepared, so that it stays on one line.
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      // A time-out looks the same before the text and after it, so the text's own end is watched.
      let hasGoneOut = false;
      await newTransport()
        .use('stream', ({ message }, done) => {
          message.processFunc((stream) => stream.once('end', () => (hasGoneOut = true)));
          done();
        })
        .sendMail({ from, to: { name: '', address: to }, subject, text, headers, messageId: `<${id}>` })
        .catch((error: SmtpError) => {
          if (!isAboutRecipient(error)) throw new MailOutage(error, hasGoneOut && !error.responseCode);
        });
    },

    async sendCode(email, code) {
      await newTransport()
        .sendMail({
          from,
          to: { name: '', address: email },
          subject: `${code} is your Indoor Football code`,
          text: [
            `Your sign-in code is ${code}`,
            `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
            'If you did not ask for it, ignore this email.',
          ].join('\n\n'),
        })
        .catch((error: SmtpError) => {
          if (!isAboutRecipient(error)) throw new MailOutage(error);
          throw invalidField('email', 'We cannot send email to this address. Check it for mistakes.');
        });
    },
  };
}

/** Local mode without `SMTP_URL`. */
export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`Email to ${to}:\n${text.replace(/^/gm, '  ')}\n`);
  },

  async sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};
