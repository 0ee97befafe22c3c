/** How long an open complaint outlasts the account that it is about. */
export const COMPLAINT_DAYS_AFTER_DELETION = 30;
