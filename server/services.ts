import type { Database } from './db/database';
import type { Queue } from './jobs/queue';
import type { Firebase } from './providers/firebase';
import type { Mailer } from './providers/mail';
import type { Settings } from './settings';

/** All that the API needs from outside itself. */
export interface Services {
  settings: Settings;
  database: Database;
  jobs: Queue;
  mailer: Mailer;
  firebase: Firebase;
  /** The only source of the time: SQL never reads its own clock. */
  now(): Date;
}
