import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';
import { TABLES_BY_WRITER, writesForbiddenTo } from './scripts/table-writers.js';

const SOURCE = ['App.tsx', 'src/**/*.{ts,tsx}', 'server/**/*.ts', 'bench/**/*.ts'];

/** What each folder of the app may not import. Imports run one way, from navigation down to types. */
const ABOVE = {
  navigation: [],
  screens: ['navigation'],
  components: ['navigation', 'screens'],
  hooks: ['navigation', 'screens', 'components'],
  contexts: ['navigation', 'screens', 'components', 'hooks'],
  types: ['navigation', 'screens', 'components', 'hooks', 'contexts'],
};

/** The server's folders, from the top. Each imports only from those after it. */
const SERVER_LADDER = [
  'local',
  'routes',
  'upgrades',
  'accounts',
  'sign-in',
  'centre-changes',
  'cancellations',
  'reports',
  'till',
  'desk',
  'customers',
  'calendar',
  'reminders',
  'chat',
  'inviting',
  'matches',
  'invites',
  'availability',
  'friends',
  'moderation',
  'bookings',
  'ledger',
  'schedule',
  'staff',
  'centres',
  'notifications',
  'search-index',
  'photos',
  'users',
  'writes',
  'live',
  'jobs',
  'auth',
  'http',
  'db',
  'providers',
];
const SERVER_COMMON = [
  'folding',
  'lists',
  'loopback',
  'refusal',
  'services',
  'settings',
  'startup-error',
  'time',
];
const ONLY_TYPES_OF_APP = {
  regex: '/src/(?!types/)',
  message: 'The server shares only src/types with the app.',
};

const restrict = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layers = Object.entries(ABOVE).map(([layer, above]) =>
  restrict(
    [`src/${layer}/**`],
    [
      { regex: `^(\\.\\./)+(${['server', ...above].join('|')})/`, message: 'Imports run one way.' },
      layer === 'types'
        ? {
            regex: '^(node:|react|expo|@react)',
            allowTypeImports: true,
            message: 'Types are shared with the server.',
          }
        : {
            regex: '^zod$|/types/api/',
            allowTypeImports: true,
            message: 'It would put zod in the app.',
          },
      ...(layer === 'hooks'
        ? []
        : [{ regex: '^axios$|/hooks/api/client$', message: 'Only hooks call the API.' }]),
    ],
  ),
);

const rungs = SERVER_LADDER.map((folder, rung) =>
  restrict(
    [`server/${folder}/**`],
    [
      ONLY_TYPES_OF_APP,
      {
        regex: `^\\.\\./(?!(${[...SERVER_LADDER.slice(rung + 1), '\\.\\.'].join('|')})/|(${SERVER_COMMON.join('|')})$)`,
        message: 'Imports run one way. What needs two features stands above both.',
      },
    ],
  ),
);

const tableWriters = ['**', ...Object.keys(TABLES_BY_WRITER)].map((folder) => ({
  files: [`server/${folder}/**`],
  ignores: ['server/db/rows.ts', 'server/upgrades/**', 'server/test/**'],
  rules: { 'no-restricted-syntax': ['error', ...writesForbiddenTo(folder)] },
}));

export default defineConfig([
  globalIgnores(['dist', '.expo', '.data', 'test-results', 'ios', 'android']),
  expo,
  {
    files: SOURCE,
    ignores: ['server/test/**'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: ['tsconfig.json', 'server/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  ...layers,
  restrict(['server/**'], [ONLY_TYPES_OF_APP]),
  ...rungs,
  ...tableWriters,
  // A schema and its type share a name.
  { files: ['src/types/api/*'], rules: { '@typescript-eslint/no-redeclare': 'off' } },
  // The compiler checks these, and does so faster.
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
]);
