import { Failure } from '../../types/app/failure';

export const SERVER_PROBLEM = 'The server has a problem. Try again in a moment.';

function explain(status: number) {
  if (status >= 500) return SERVER_PROBLEM;
  if (status >= 400) return `The request was turned away before it reached the server (error ${status}).`;
  return 'Something else answered in the server’s place. If this Wi-Fi has a sign-in page, open it and try again.';
}

/** A proxy or a hotspot may answer with a page of its own, which is neither a reply nor a refusal. */
export const strayReply = (status: number) =>
  new Failure({ code: 'unavailable', message: explain(status), isOutcomeUnknown: true });
