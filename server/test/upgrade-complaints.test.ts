// Up to 0.3, a complaint kept the words of a message, and not which message it was.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { openUpgraded, RELEASE_0_2 } from './support/releases';

const { tables } = RELEASE_0_2;
const [message] = tables.messages;
const shared = message.match_id;
const complaint = { ...tables.reports[0], reporter_id: message.user_id };
const ownMatchIds = tables.match_players
  .filter(({ user_id }) => user_id === message.user_id)
  .map(({ match_id }) => match_id);
const unseen = tables.matches.find(({ id }) => !ownMatchIds.includes(id)).id;

const said = (id, changes) => ({
  ...message,
  id,
  match_id: shared,
  user_id: complaint.user_id,
  text: 'Clumsy',
  created_at: complaint.created_at,
  ...changes,
});

test('a stored complaint points to the last such message that its author could have read', async () => {
  const database = await openUpgraded({
    ...RELEASE_0_2,
    tables: {
      ...tables,
      messages: [
        said(1),
        said(2),
        said(3, { text: 'Sorry' }),
        said(4, { user_id: complaint.reporter_id }),
        said(5, { match_id: unseen }),
        said(6, { created_at: '2027-01-12T09:00Z' }),
      ],
      reports: ['Clumsy', 'Erased since', null].map((quote, index) => ({
        ...complaint,
        id: `c${index}`,
        quote,
      })),
    },
  });
  after(database.close);
  const { rows } = await database.db.execute(
    sql`select message_id::int as id from reports order by reports.id`,
  );
  assert.deepEqual(rows, [{ id: 2 }, { id: null }, { id: null }]);
});
