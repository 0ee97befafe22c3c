import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadFailed, type Download } from '../../types/app/download';

const folder = () => new Directory(Paths.cache, 'downloads');

/** They hold customers' details. The last stays until this, as another app may read it after the sheet has closed. */
export function wipeDownloads() {
  if (folder().exists) folder().delete();
}

/** The system writes it straight to a file, so its size costs no memory. */
export async function saveCsv({ url, headers, name }: Download) {
  wipeDownloads();
  folder().create();
  const file = await File.downloadFileAsync(url, new File(folder(), name), { headers }).catch(downloadFailed);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
