import { optional, withoutInvisibles } from './readers';

export const COUNTRY_PROBLEM = 'Enter a country or its two-letter code, like France or FR.';

/** Checks the form alone: only the server knows which countries exist. */
export const readCountry = optional<string>((typed) => {
  const value = withoutInvisibles(typed).trim();
  return value.length <= 60 && /\p{L}/u.test(value) ? { value } : { problem: COUNTRY_PROBLEM };
});

/** For a player who can no longer cancel. A centre need not have a phone, but it always has a desk. */
export const howToCallOff = ({ phone, addressText }: { phone: string | null; addressText: string }) =>
  `If you cannot come, ${phone ? `call the centre on ${phone}` : `tell the centre at its desk: ${addressText}`}.`;
