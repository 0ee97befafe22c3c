import { printAsync } from 'expo-print';

// iOS reports it as an error when the user closes its print sheet.
const isCalledOff = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export async function printPage(html: string) {
  await printAsync({ html }).catch((error: unknown) => {
    if (!isCalledOff(error)) throw error;
  });
}
