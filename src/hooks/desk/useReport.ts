import type { QueryRules } from '../../contexts/cache/queryRules';
import { saveCsv } from '../../contexts/downloads/downloads';
import type { CentreReport, ChainReport, Separator } from '../../types/api/report';
import { csvNameOf, type DateRange } from '../../types/rules/reports';
import { paymentsCsvNameOf } from '../../types/rules/till';
import { api, path, requestForFile } from '../api/client';
import { nextPossibleDayStart } from '../api/moments';
import { useRead } from '../api/useServer';
import { deskRules } from './useReservations';

const CHAIN_REFRESH_MS = 60_000;

const scopeOf = (centreId: string | undefined) => (centreId ? path`/centres/${centreId}` : '');

// Some centre of a chain is always taking a booking, so its report follows the clock instead.
const rulesOf = (centreId: string | undefined): QueryRules =>
  centreId ? deskRules(centreId) : { follows: [{ topic: 'centres' }], needs: 'admin' };

/** Without a centre it is the chain's, and without a range it covers the last days. */
export const useReport = (centreId: string | undefined, range: DateRange | undefined) =>
  useRead({
    queryKey: ['report', centreId ?? null, range ?? null],
    queryFn: () => api.get<CentreReport | ChainReport>(`${scopeOf(centreId)}/report`, range),
    meta: { ...rulesOf(centreId), stored: range ? undefined : 'recent' },
    changesAt: (_report, readAt) => [centreId ? nextPossibleDayStart(readAt) : readAt + CHAIN_REFRESH_MS],
  });

const EXPORTS = {
  bookings: { file: 'reservations.csv', nameOf: csvNameOf },
  payments: { file: 'payments.csv', nameOf: paymentsCsvNameOf },
};

export async function exportCsv(
  what: keyof typeof EXPORTS,
  centreId: string | undefined,
  { from, to }: DateRange,
) {
  const { file, nameOf } = EXPORTS[what];
  // Where decimals have a comma, a spreadsheet splits its columns at semicolons.
  const separator: Separator = (0.5).toLocaleString().includes(',') ? 'semicolon' : 'comma';
  const request = await requestForFile(`${scopeOf(centreId)}/${file}`, { from, to, separator });
  await saveCsv({ ...request, name: nameOf({ from, to }) });
}
