import type { RefusalBody, RefusalCode } from '../protocol/refusals';

/**
 * After a lost reply, a write is `undecided` while the app finds out, and may turn out `not_done`.
 * It is `abandoned` when nobody waits for it any more.
 * A newer server may send a code that is not listed; its message still says what is wrong.
 */
type FailureCode = RefusalCode | 'unreachable' | 'timeout' | 'undecided' | 'not_done' | 'abandoned';

interface Details extends Pick<RefusalBody, 'message' | 'fields' | 'clashes' | 'until' | 'pitchIds'> {
  code: FailureCode;
  isOutcomeUnknown?: boolean;
}

/** Any way that a request can fail in the app: a refusal, or no answer at all. */
export class Failure extends Error {
  readonly code: FailureCode;
  readonly fields: Record<string, string>;
  readonly clashes: NonNullable<RefusalBody['clashes']>;
  readonly until: RefusalBody['until'];
  readonly pitchIds: RefusalBody['pitchIds'];
  /** The request left and was not refused, so the server may have carried it out. */
  readonly isOutcomeUnknown: boolean;

  constructor(details: Details) {
    super(details.message);
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.clashes = details.clashes ?? [];
    this.until = details.until;
    this.pitchIds = details.pitchIds;
    this.isOutcomeUnknown = details.isOutcomeUnknown ?? false;
  }

  /** The thing is gone or not this user's to see, so an older copy of it must not be shown either. */
  get isFinal() {
    return this.code === 'not_found' || this.code === 'forbidden' || this.code === 'not_member';
  }
}

export const noConnection = (isOutcomeUnknown = false) =>
  new Failure({
    code: 'unreachable',
    message: 'No connection. Check your signal and try again.',
    isOutcomeUnknown,
  });

export const toFailure = (error: unknown) =>
  error instanceof Failure
    ? error
    : new Failure({ code: 'internal', message: 'Something went wrong. Try again.' });
