import { after, beforeEach } from 'node:test';
import { sql } from 'drizzle-orm';
import { buildApp } from '../../app';
import { JOBS, startBackground } from '../../background';
import { openQueue } from '../../jobs/queue';
import { startEmulator } from '../../local/emulator';
import { smtpMailer } from '../../providers/mail';
import { readSettings } from '../../settings';
import { findOrCreateAccount } from '../../sign-in/account';
import { addCentre, clientOf, enterWith, newEmail, signInAt } from './client';
import { startMailbox } from './mailbox';
import { openPrepared } from './prepared-database';
import { waitFor } from './process';

/** A Monday, 10:00 in Paris. */
export const START = '2027-01-11T09:00:00Z';

let sharedEmulator;

/** Lets this process's new worlds use one Auth emulator. Their users have random ids, so they never meet. */
export async function shareEmulator() {
  const database = await openPrepared();
  sharedEmulator = await startEmulator(0, database.db).finally(database.close);
  return sharedEmulator;
}

/**
 * The real server, database, Auth emulator and SMTP, with a clock that tests can set.
 * The database is PostgreSQL under `npm run test:postgres`, and the embedded one otherwise.
 */
export async function startWorld(environment = {}, opened = undefined, start = START) {
  const database = opened ?? (await openPrepared());
  const emulator = (!opened && sharedEmulator) || (await startEmulator(0, database.db));
  const mailbox = await startMailbox();
  const settings = readSettings({ CODES_PER_IP_HOUR: '100000', LOG_LEVEL: 'info', ...environment });

  let now = new Date(start);
  const services = {
    settings,
    database,
    jobs: await openQueue(database, JOBS),
    firebase: emulator.firebase,
    mailer: smtpMailer(mailbox.url, settings.mailFrom),
    now: () => now,
  };
  const logs = [];
  const app = await buildApp(services, { logStream: { write: (line) => logs.push(line) } });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  const stopBackground = await startBackground(services, app.log);

  /** The emailed code is most of what a sign-in costs, so a user whose address does not matter skips it. */
  async function signIn({ email = undefined, ...profile } = {}) {
    if (email) return signInAt(url, mailbox.codeFor, { email, ...profile });
    const authId = await database.transaction((tx) => findOrCreateAccount(tx, newEmail(), now));
    return enterWith(url, await emulator.firebase.createCustomToken(authId), profile);
  }
  const signInAgain = (email) => signIn({ email, displayName: undefined, level: undefined });
  const admin = await (opened ? signInAgain('admin@example.com') : signIn({ email: 'admin@example.com' }));

  beforeEach(() => {
    now = new Date(start);
  });
  after(async () => {
    await Promise.all([app.close(), stopBackground()]);
    await Promise.all([emulator !== sharedEmulator && emulator.close(), mailbox.close(), database.close()]);
  });

  const rows = async (text) => (await database.db.execute(sql.raw(text))).rows;
  const tables = () =>
    rows(
      `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss') order by 1`,
    );
  return {
    app,
    url,
    services,
    emulator,
    mailbox,
    logs,
    admin,
    signIn,
    signInAgain,
    rows,
    nobody: clientOf(url),
    addCentre: (fields?) => addCentre(admin, fields),
    setNow: (instant) => (now = new Date(instant)),
    async staffOf(centre) {
      const staff = await signIn();
      await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
      return staff;
    },
    /** Waits until no job is left to run. */
    jobsDone: () => waitFor(async () => (await rows('select 1 from pgboss.job')).length === 0),
    /** Every row of every table, as text. */
    async dump() {
      const contents = await Promise.all(
        (await tables()).map(({ name }) => rows(`select t::text from ${name} t order by 1`)),
      );
      return JSON.stringify(contents);
    },
    /** A hash of each table's rows. It is much quicker than `dump`, to tell whether anything changed. */
    async digest() {
      const hashes = (await tables()).map(
        ({ name }) => `(select sum(hashtextextended(t::text, 0)) from ${name} t) as "${name}"`,
      );
      return JSON.stringify(await rows(`select ${hashes.join()}`), null, 1);
    },
  };
}
