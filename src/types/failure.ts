import type { RefusalBody, RefusalCode } from './refusals';

/** Any way that a request can fail in the app: a refusal, or no answer at all. */
export class Failure extends Error {
  readonly code: RefusalCode | 'unreachable' | 'timeout';
  readonly fields: Record<string, string>;
  readonly priceCents: number | undefined;
  readonly currency: string | undefined;
  readonly endAt: string | undefined;

  constructor({
    code,
    message,
    fields = {},
    priceCents,
    currency,
    endAt,
  }: Omit<RefusalBody, 'code'> & { code: Failure['code'] }) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.priceCents = priceCents;
    this.currency = currency;
    this.endAt = endAt;
  }

  /** The thing is gone or not this user's to see, so an older copy of it must not be shown either. */
  get isFinal() {
    return this.code === 'not_found' || this.code === 'forbidden' || this.code === 'not_member';
  }
}

export const toFailure = (error: unknown) =>
  error instanceof Failure
    ? error
    : new Failure({ code: 'internal', message: 'Something went wrong. Try again.' });
