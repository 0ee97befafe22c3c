import { Failure } from '../../types/app/failure';

/** Every unexpected error passes through here. A `Failure` is expected, and its screen explains it. */
export function logError(error: unknown) {
  if (!(error instanceof Failure)) console.error(error);
}
