import { Failure } from './failure';

export interface Download {
  url: string;
  headers: Record<string, string>;
  /** Of the file. */
  name: string;
}

export function downloadFailed(): never {
  throw new Failure({ code: 'unreachable', message: 'The file could not be downloaded. Try again.' });
}
