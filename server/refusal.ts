import type { RefusalBody, RefusalCode } from '../src/types/protocol/refusals';

/** A request that is turned down, with a sentence fit to show a player. Throwing one undoes the transaction. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(
    code: RefusalCode,
    message: string,
    details: Omit<RefusalBody, 'code' | 'message'> = {},
    cause?: unknown,
  ) {
    super(message, { cause });
    this.body = { code, message, ...details };
  }
}

export const invalidField = (field: string, problem: string) =>
  new Refusal('invalid_input', problem, { fields: { [field]: problem } });

export const unavailable = (message: string, cause?: unknown) =>
  new Refusal('unavailable', message, {}, cause);

export const signInAgain = () => new Refusal('unauthenticated', 'Sign in again to continue.');

export const notFound = (what: string) => new Refusal('not_found', `This ${what} does not exist.`);

export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}
