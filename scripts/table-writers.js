/** The one folder of the server that may write each table. Any folder may read it. */
export const TABLES_BY_WRITER = {
  auth: ['attempts'],
  availability: ['availabilities'],
  bookings: ['bookings', 'series'],
  calendar: ['calendarFeeds', 'calendarRevisions'],
  'centre-changes': ['callersToRing'],
  centres: ['centres', 'pitches', 'catalogue', 'earlierOpenings'],
  chat: ['messages', 'unreadThreads', 'tencentGroups', 'tencentAccounts', 'tencentOriginals'],
  customers: ['customers', 'erasures'],
  friends: ['friendships'],
  invites: ['invites', 'pastInvites'],
  ledger: ['ledgerEntries', 'adjustments', 'dayCloses'],
  matches: ['matches', 'matchPlayers', 'matchWaiters'],
  moderation: ['complaints'],
  notifications: ['notifications', 'heldNotifications', 'rations'],
  photos: ['photos'],
  reminders: ['sentReminders'],
  schedule: ['blackouts', 'closures'],
  'search-index': ['customerTerms'],
  'sign-in': ['signInCodes'],
  staff: ['pendingStaff'],
  upgrades: ['pendingUpgrades'],
  users: ['users', 'blockedPlayers', 'keptApart', 'suspensions', 'deletionRequests'],
  writes: ['receipts'],
};

const STORED_AS = { blackouts: 'blocks', complaints: 'reports' };

export const sqlNameOf = (table) =>
  STORED_AS[table] ?? table.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

const WRITE_IN_SQL = String.raw`\b(insert\s+into|update|delete\s+from)\s+`;

/** The options of ESLint's `no-restricted-syntax` that keep `folder` from writing the tables of the others. */
export const writesForbiddenTo = (folder) => [
  ...Object.entries(TABLES_BY_WRITER)
    .filter(([writer]) => writer !== folder)
    .map(([writer, tables]) => ({
      selector: [
        `CallExpression[arguments.0.name=/^(${tables.join('|')})$/]:matches(
          [callee.property.name=/^(insert|update|delete)$/], [callee.name=/^(insert|update)OfRows$/])`,
        String.raw`TemplateElement[value.raw=/${WRITE_IN_SQL}(${tables.map(sqlNameOf).join('|')})\b/i]`,
      ]
        .join()
        .replace(/\n */g, ''),
      message: `Only server/${writer} writes this table. Call a function there.`,
    })),
  {
    selector: `TemplateElement[tail=false][value.raw=/${WRITE_IN_SQL}$/i]`,
    message: 'Write out the name of the table, so that its writer can be checked.',
  },
];
