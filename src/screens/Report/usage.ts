import type { Usage } from '../../types/api/report';

const figures = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

export const formatCount = (count: number) => figures.format(count);

/** Undefined if nothing was open. The desk may sell outside the hours, so it can pass 100. */
export const percentSold = ({ bookedMinutes, openMinutes }: Usage) =>
  openMinutes > 0 ? Math.round((100 * bookedMinutes) / openMinutes) : undefined;

export const describeUsage = ({ bookedMinutes, openMinutes }: Usage) =>
  `${formatCount(bookedMinutes / 60)} of ${formatCount(openMinutes / 60)} open hours`;
