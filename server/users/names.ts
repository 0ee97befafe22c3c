import { sql, type SQL } from 'drizzle-orm';
import { DELETED_PLAYER } from '../../src/types/rules/limits';
import { smallPhotoUrl, users } from '../db/schema';

export const NAMELESS_PLAYER = 'New player';

/** The name that other people see, as SQL over the `users` table. */
export const shownName = sql<string>`coalesce(users.display_name,
  case when users.deleted_at is null then '${sql.raw(NAMELESS_PLAYER)}' else '${sql.raw(DELETED_PLAYER)}' end)`;

/** Who did something, from the id of their account. */
export const nameOfUser = (id: SQL) =>
  sql<string | null>`(select ${shownName} from users where users.id = ${id})`;

export const playerColumns = {
  id: users.id,
  displayName: shownName,
  level: users.level,
  photoUrl: smallPhotoUrl,
};

export const contactColumns = { userId: users.id, displayName: shownName, email: users.email };
