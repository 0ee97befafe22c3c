import { customAlphabet } from 'nanoid';

// No 0, 1, i, l or o, and no capitals: a share code may be read aloud or retyped.
const randomText = customAlphabet('23456789abcdefghjkmnpqrstuvwxyz');

/** Starts with the time, so new rows stay together in an index however long the history grows. */
export const newId = (now: Date) => now.getTime().toString(36).padStart(9, '0') + randomText(13);

export const newShareCode = () => randomText(10);

/** Over 120 random bits, for an address that is its own permission. */
export const newSecret = () => randomText(25);
