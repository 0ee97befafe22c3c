import { optional } from './readers';

export const COUNTRY_PROBLEM = 'Enter a country or its code, like France or FR.';

/** Checks the form alone: only the server knows which countries exist. */
export const readCountry = optional<string>((typed) => {
  const value = typed.trim();
  return value.length <= 60 && /\p{L}/u.test(value) ? { value } : { problem: COUNTRY_PROBLEM };
});
