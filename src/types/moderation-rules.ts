/** How long an open report outlasts the account that it is about. */
export const REPORT_DAYS_AFTER_DELETION = 30;
