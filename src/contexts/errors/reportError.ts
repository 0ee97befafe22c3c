import { Failure } from '../../types/failure';

/** Every unexpected error passes through here. A `Failure` is expected, and its screen explains it. */
export function reportError(error: unknown) {
  if (!(error instanceof Failure)) console.error(error);
}
