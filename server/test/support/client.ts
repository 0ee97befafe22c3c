// Calls the API over HTTP as the app does. Shared by the server's, the screens' and the browser's tests.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Pitch } from '../../../src/types/api/centres';
import type { Slot } from '../../../src/types/api/schedule';

export const PARIS = {
  name: 'Test Centre',
  addressText: '1 Test Street',
  lat: 48.85,
  lng: 2.35,
  timezone: 'Europe/Paris',
  currency: 'EUR',
  openTime: '09:00',
  closeTime: '23:00',
};

export const unique = () => randomUUID().slice(0, 8);
export const newEmail = () => `player-${unique()}@example.com`;

export function clientOf(url: string, token?: string, headers = {}) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: text && isJson ? JSON.parse(text) : undefined,
    };
  }
  const expectSuccess = (method: string) => async (path: string, body?: unknown) => {
    const reply = await call(method, path, body);
    assert.ok(reply.status < 300, `${method} ${path} gave ${reply.status} ${reply.text}`);
    return reply.body;
  };
  return {
    token,
    call,
    get: expectSuccess('GET'),
    post: expectSuccess('POST'),
    put: expectSuccess('PUT'),
    patch: expectSuccess('PATCH'),
    delete: expectSuccess('DELETE'),
    /** 'ok', or the status and code of the refusal. */
    async outcome(method: string, path: string, body?: unknown) {
      const reply = await call(method, path, body);
      if (reply.status < 300) return 'ok';
      assert.match(reply.body.message, /\w+ \w+/);
      return `${reply.status} ${reply.body.code}`;
    },
  };
}

type Client = ReturnType<typeof clientOf>;

export async function exchangeAtEmulator(url: string, customToken: string) {
  const { emulatorUrl, apiKey } = await clientOf(url).get('/auth/config');
  const response = await fetch(
    `${emulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${apiKey}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token: customToken, returnSecureToken: true }),
    },
  );
  return (await response.json()) as { idToken: string; refreshToken: string };
}

/** The whole sign-in: emailed code, custom token, ID token. */
export async function signInAt(
  url: string,
  codeFor: (email: string) => unknown,
  { email = newEmail(), ...profile } = {},
) {
  const nobody = clientOf(url);
  await nobody.post('/auth/code', { email });
  const { customToken } = await nobody.post('/auth/verify', { email, code: await codeFor(email) });
  return enterWith(url, customToken, profile);
}

/** What follows the emailed code. */
export async function enterWith(url: string, customToken: string, profile = {}) {
  const { idToken, refreshToken } = await exchangeAtEmulator(url, customToken);
  const client = clientOf(url, idToken);
  const me = await client.patch('/me', {
    displayName: `Player ${unique()}`,
    level: 'intermediate',
    ...profile,
  });
  return { ...client, ...me, customToken, refreshToken };
}

/** A centre with pitches A, B, … of 10 places at 80.00 EUR. */
export async function addCentre(admin: Client, { pitchCount = 2, ...fields } = {}) {
  const centre = await admin.post('/centres', { ...PARIS, name: `Centre ${unique()}`, ...fields });
  const pitches: Pitch[] = [];
  for (const letter of 'ABCDEFGH'.slice(0, pitchCount)) {
    pitches.push(
      await admin.post(`/centres/${centre.id}/pitches`, {
        name: `Pitch ${letter}`,
        format: '5v5',
        pricePerSlotCents: 8000,
      }),
    );
  }
  const schedule = (date?: string, viewer = admin) =>
    viewer.get(`/centres/${centre.id}/schedule${date ? `?date=${date}` : ''}`);
  return {
    ...centre,
    pitches,
    pitchId: pitches[0]?.id,
    schedule,
    /** The body of a booking at a time on the centre's clock, some days ahead. */
    async slot(localStart = '18:00', daysAhead = 3, pitch = 0) {
      const day = await schedule((await schedule()).dates[daysAhead]);
      const { startAt } = day.pitches[pitch].slots.find((slot: Slot) => slot.localStart === localStart);
      return { pitchId: pitches[pitch]?.id, startAt };
    },
  };
}

export async function addMatch(
  organiser: Client,
  slot: object,
  { isPublic = true, guests = 0, ...match } = {},
) {
  const { matchId } = await organiser.post('/bookings', { ...slot, match: { isPublic, ...match } });
  return organiser.put(`/matches/${matchId}/guests`, { guestCount: guests });
}

export async function befriend(one: Client, other: Client & { id: string }) {
  const { id } = await one.post('/friendships', { userId: other.id });
  return other.post(`/friendships/${id}/accept`);
}

export const times = <Made>(count: number, make: (index: number) => Made) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export function tally(outcomes: string[]) {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
