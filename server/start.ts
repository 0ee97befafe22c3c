import { buildApp } from './app';
import { JOBS, startBackground } from './background';
import type { Database } from './db/database';
import { openPostgres } from './db/postgres';
import { openQueue } from './jobs/queue';
import { connectFirebase } from './providers/firebase';
import { smtpMailer, terminalMailer } from './providers/mail';
import type { Services } from './services';
import type { Settings } from './settings';
import { explainListenError } from './startup-error';
import { finishUpgrade } from './upgrades/finish-upgrade';

// Local mode's parts are imported on demand: they are large, and production never loads them.
export async function openDatabase({ databaseUrl, dataDir }: Settings) {
  if (databaseUrl) return openPostgres(databaseUrl);
  return (await import('./local/data-folder')).openDataFolder(dataDir);
}

async function openFirebase(settings: Settings, { db }: Database) {
  const { firebaseProjectId, firebaseApiKey, serviceAccountFile, authEmulatorPort } = settings;
  if (firebaseProjectId) return connectFirebase(firebaseProjectId, firebaseApiKey, serviceAccountFile);
  return (await (await import('./local/emulator')).startEmulator(authEmulatorPort, db)).firebase;
}

export async function openServices(settings: Settings, database: Database) {
  const services: Services = {
    settings,
    database,
    jobs: await openQueue(database, JOBS),
    firebase: await openFirebase(settings, database),
    mailer: settings.smtpUrl ? smtpMailer(settings.smtpUrl, settings.mailFrom) : terminalMailer,
    now: () => new Date(),
  };
  await finishUpgrade(services);
  return services;
}

/** Starts the product. Returns a function that finishes the open requests and closes the database. */
export async function start(settings: Settings, webRoot: string, announce: (step: string) => void) {
  announce('Opening and migrating the database…');
  const database = await openDatabase(settings);
  try {
    announce('Starting sign-in…');
    const services = await openServices(settings, database);
    // A database that was named may be a real one.
    const samples =
      settings.isLocal && !settings.databaseUrl ? await import('./local/sample-data') : undefined;
    await samples?.addSampleData(services);

    const app = await buildApp(services, { webRoot });
    await app
      .listen({ port: settings.port, host: settings.host })
      .catch(explainListenError(settings.port, 'PORT'));
    app.log.info({ node: process.versions.node, zoneRules: process.versions.tz }, 'Started');
    if (!services.firebase.signInConfig)
      app.log.error('FIREBASE_API_KEY is not set, so the app cannot sign anyone in');
    const stopBackground = await startBackground(services, app.log);
    const stopSamples = samples?.startSampleFriends(services, app.log);
    return async () => {
      stopSamples?.();
      await Promise.all([app.close(), stopBackground()]);
      await database.close();
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
