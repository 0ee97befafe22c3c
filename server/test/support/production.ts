import { after } from 'node:test';
import { clientOf, newEmail, unique } from './client';
import { startGoogle, WITH_GOOGLE_STAND_IN } from './google';
import { startMailbox } from './mailbox';
import { createDatabase, query } from './postgres-cluster';
import { serverFromSource, startServer } from './process';

/** API processes in production mode on one new PostgreSQL database, all started at the same moment. */
export async function startProduction({ processes = 1, postgresUrl = undefined, ...settings } = {}) {
  const [google, mailbox, databaseUrl] = await Promise.all([
    startGoogle(),
    startMailbox(),
    createDatabase(postgresUrl),
  ]);
  const servers = [];
  async function addServer(more = {}) {
    const environment = {
      ...google.settings,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
      ...settings,
      ...more,
    };
    const server = await startServer(environment, [...WITH_GOOGLE_STAND_IN, await serverFromSource()]);
    servers.push(server);
    return server;
  }
  await Promise.all(Array.from({ length: processes }, () => addServer()));
  after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    google.close();
    await mailbox.close();
  });

  const rows = (text, values?) => query(databaseUrl, text, values);
  let turn = 0;
  /** A signed-in user whose requests go to the processes in turn. */
  async function addUser(email = newEmail()) {
    const id = `user${unique()}`;
    await rows(
      `insert into users (id, auth_id, email, display_name, level, created_at) values ($1::text, $1, $2, $1, 'beginner', now())`,
      [id, email],
    );
    const token = google.idToken(id);
    const viaNext =
      (verb) =>
      (...args) =>
        clientOf(servers[turn++ % processes].url, token)[verb](...args);
    const verbs = ['call', 'get', 'post', 'put', 'patch', 'delete', 'outcome'];
    return { id, email, token, ...Object.fromEntries(verbs.map((verb) => [verb, viaNext(verb)])) };
  }

  return {
    databaseUrl,
    google,
    mailbox,
    servers,
    addServer,
    addUser,
    rows,
    admin: await addUser('admin@example.com'),
  };
}
