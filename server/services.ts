import type { Firebase } from './auth/firebase';
import type { Mailer } from './auth/mailer';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** All that the API needs from outside itself. */
export interface Services {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  firebase: Firebase;
  /** The only source of the time: SQL never reads its own clock. */
  now(): Date;
}
