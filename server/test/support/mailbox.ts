import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { SMTPConnection } from 'smtp-server/lib/smtp-connection';
import { listen } from './ports';

// It would wait 100 ms before each greeting, to catch spammers who talk early, and no option turns that off.
SMTPConnection.prototype.init = function () {
  this._setListeners(() => this.connectionReady());
};

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const mails: { to: string[]; raw: string }[] = [];
  const state: {
    refusal?: number;
    reason?: string;
    refusalOfText?: number;
    beforeAccepting?(): Promise<unknown>;
  } = {};
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      done(
        state.refusal
          ? Object.assign(new Error(`${state.reason ?? 'Cannot deliver to'} ${address}`), {
              responseCode: state.refusal,
            })
          : null,
      );
    },
    async onData(stream, { envelope }, done) {
      // A sender that is killed halfway has sent nothing.
      const raw = await text(stream).catch(() => undefined);
      if (raw === undefined) return;
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      await state.beforeAccepting?.();
      done(
        state.refusalOfText
          ? Object.assign(new Error('Refused'), { responseCode: state.refusalOfText })
          : null,
      );
    },
  });
  smtp.on('error', () => undefined);
  return {
    url: `smtp://127.0.0.1:${await listen(smtp.server)}`,
    mails,
    state,
    codeFor: (email: string) =>
      /code is (\d+)/.exec(
        mails.findLast(({ to, raw }) => to.includes(email) && raw.includes('code is'))?.raw ?? '',
      )?.[1],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
