import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { readEmail } from '../src/types/rules/readers';
import { canonicalAddress } from './auth/address';
import { isLoopback } from './loopback';
import { readReviewerCodes } from './reviewer-codes';
import { StartupError } from './startup-error';

const port = z.coerce.number('must be a port number').int().min(1).max(65535);
const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` });
const webUrl = url(/^https?$/, 'https://example.com/page');
/** Where a secret is sent. */
const serviceUrl = webUrl
  .refine(
    (text) => !URL.canParse(text) || text.startsWith('https:') || isLoopback(new URL(text).hostname),
    'must be https',
  )
  .transform((text) => text.replace(/\/+$/, ''));
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item));

const email = z.string().transform((text, context) => {
  const reading = readEmail(text);
  if ('value' in reading) return canonicalAddress(reading.value);
  context.addIssue({ code: 'custom', message: 'must be email addresses, separated by commas' });
  return z.NEVER;
});
const proxy = z
  .string()
  .refine(
    (text) => /[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)),
    'must be addresses or ranges like 10.0.0.0/8, or none',
  );
const proxies = z
  .string()
  .transform((list) => (list.toLowerCase() === 'none' ? '' : list))
  .pipe(listOf(proxy));
const fingerprint = z
  .string('must be SHA-256 fingerprints like AB:CD:…')
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/);

const Environment = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string('must look like postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//)
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().optional(),
  ADMIN_EMAILS: listOf(email).optional(),
  REVIEWER_CODES: listOf(z.string()).default([]),
  PUBLIC_URL: url(/^https?$/, 'https://play.example.com')
    .refine((text) => !URL.canParse(text) || new URL(text).pathname === '/', 'must have no path')
    .optional(),
  FIREBASE_PROJECT_ID: z.string().optional(),
  FIREBASE_API_KEY: z.string().optional(),
  GOOGLE_APPLICATION_CREDENTIALS: z.string().optional(),
  AUTH_EMULATOR_PORT: port.default(9099),
  CODES_PER_IP_HOUR: z.coerce.number('must be a whole number above 0').int().min(1).default(100),
  TRUST_PROXY: proxies.default([]),
  APPLE_TEAM_ID: z
    .string('must be the 10 characters of an Apple team id')
    .toUpperCase()
    .regex(/^\w{10}$/)
    .optional(),
  APP_ID: z.string().default('com.example.indoorfootball'),
  ANDROID_CERT_SHA256: listOf(fingerprint).default([]),
  TERMS_URL: webUrl.optional(),
  PRIVACY_URL: webUrl.optional(),
  SUPPORT_EMAIL: email.optional(),
  ONESIGNAL_APP_ID: z.guid('must be the UUID of a OneSignal app').optional(),
  ONESIGNAL_API_KEY: z.string().optional(),
  ONESIGNAL_API_URL: serviceUrl.default('https://api.onesignal.com'),
  TENCENT_APP_ID: z.coerce.number('must be the SDKAppID, a whole number').int().min(1).optional(),
  TENCENT_SECRET_KEY: z.string().optional(),
  TENCENT_API_URL: serviceUrl.optional(),
  TENCENT_WEBHOOK_TOKEN: z.string().optional(),
  HERE_API_KEY: z.string().optional(),
  MAP_TILE_URL: webUrl
    .refine(
      (text) => ['{z}', '{x}', '{y}'].every((part) => text.includes(part)),
      'must hold {z}, {x} and {y}',
    )
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  MIN_APP_VERSION: z
    .string('must be a version like 0.2.0')
    .regex(/^\d+\.\d+\.\d+$/)
    .default('0.0.0'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').optional(),
});

function checkMode(env: Record<string, string | undefined>) {
  if (!env.FIREBASE_PROJECT_ID) {
    if (env.NODE_ENV !== 'production') return;
    throw new StartupError(
      'Local mode trusts unsigned tokens, so it does not run under NODE_ENV=production. Set FIREBASE_PROJECT_ID.',
    );
  }
  const missing = ['DATABASE_URL', 'SMTP_URL', 'PUBLIC_URL'].filter((name) => !env[name]);
  if (missing.length > 0) throw new StartupError(`Production mode needs ${missing.join(', ')}.`);
  // Behind a proxy that is not named, everyone would share one network's limits.
  if (!/\w/.test(env.TRUST_PROXY ?? '')) {
    throw new StartupError(
      'Production mode needs TRUST_PROXY: the addresses of the proxy in front of it, or none if there is no proxy.',
    );
  }
}

type Given = z.output<typeof Environment>;

/** A service that is half set up would fail only when it is first needed. */
function allOrNone<Name extends keyof Given, Service>(
  env: Given,
  names: Name[],
  build: (set: Required<Pick<Given, Name>>) => Service,
) {
  const missing = names.filter((name) => env[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0)
    throw new StartupError(`${names.join(', ')} are set together. Missing: ${missing.join(', ')}.`);
  return build(env as Pick<Given, Name> as Required<Pick<Given, Name>>);
}

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  checkMode(given);
  // Read untrimmed, as the Firebase SDK reads it.
  if (given.FIREBASE_PROJECT_ID && environment.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new StartupError(
      'Unset FIREBASE_AUTH_EMULATOR_HOST: with it, production would trust unsigned tokens.',
    );
  }
  const parsed = Environment.safeParse(given);
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new StartupError([...new Set(problems)].join(' '));
  }

  const env = parsed.data;
  const isLocal = env.FIREBASE_PROJECT_ID === undefined;
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://127.0.0.1:${env.PORT}`);
  if (isLocal && !isLoopback(publicUrl.hostname)) {
    throw new StartupError(
      'Local mode trusts unsigned tokens, so PUBLIC_URL must be on this machine. Set FIREBASE_PROJECT_ID.',
    );
  }
  const adminEmails = env.ADMIN_EMAILS ?? (isLocal ? ['admin@example.com'] : []);
  return {
    isLocal,
    port: env.PORT,
    host: isLocal ? '127.0.0.1' : env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ?? `Indoor Football <no-reply@${env.PUBLIC_URL ? publicUrl.hostname : 'localhost'}>`,
    adminEmails,
    reviewerCodes: readReviewerCodes(env.REVIEWER_CODES, adminEmails),
    publicUrl: publicUrl.origin,
    firebaseProjectId: env.FIREBASE_PROJECT_ID,
    firebaseApiKey: env.FIREBASE_API_KEY,
    serviceAccountFile: env.GOOGLE_APPLICATION_CREDENTIALS,
    authEmulatorPort: env.AUTH_EMULATOR_PORT,
    codesPerIpHour: env.CODES_PER_IP_HOUR,
    trustedProxies: env.TRUST_PROXY,
    appleTeamId: env.APPLE_TEAM_ID,
    appId: env.APP_ID,
    androidFingerprints: env.ANDROID_CERT_SHA256,
    termsUrl: env.TERMS_URL,
    privacyUrl: env.PRIVACY_URL,
    supportEmail: env.SUPPORT_EMAIL,
    oneSignal: allOrNone(env, ['ONESIGNAL_APP_ID', 'ONESIGNAL_API_KEY'], (set) => ({
      appId: set.ONESIGNAL_APP_ID,
      apiKey: set.ONESIGNAL_API_KEY,
      apiUrl: env.ONESIGNAL_API_URL,
    })),
    tencent: allOrNone(
      env,
      ['TENCENT_APP_ID', 'TENCENT_SECRET_KEY', 'TENCENT_API_URL', 'TENCENT_WEBHOOK_TOKEN'],
      (set) => ({
        appId: set.TENCENT_APP_ID,
        secretKey: set.TENCENT_SECRET_KEY,
        apiUrl: set.TENCENT_API_URL,
        webhookToken: set.TENCENT_WEBHOOK_TOKEN,
      }),
    ),
    map: { apiKey: env.HERE_API_KEY, template: env.MAP_TILE_URL, attribution: env.MAP_ATTRIBUTION },
    minAppVersion: env.MIN_APP_VERSION,
    logLevel: env.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
  };
}

export type Settings = ReturnType<typeof readSettings>;
