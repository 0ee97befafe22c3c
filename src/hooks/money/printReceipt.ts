import { printPage } from '../../contexts/printing/printPage';
import { Failure } from '../../types/app/failure';
import { path, requestForFile, withTimeout } from '../api/client';

function receiptFailed(): never {
  throw new Failure({ code: 'unreachable', message: 'The receipt could not be fetched. Try again.' });
}

export async function printReceipt(bookingId: string) {
  const html = await withTimeout(async (signal) => {
    const { url, headers } = await requestForFile(path`/bookings/${bookingId}/receipt`, {});
    const response = await fetch(url, { headers, signal });
    return response.ok ? response.text() : receiptFailed();
  }).catch(receiptFailed);
  await printPage(html);
}
