import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

export const figure = (app, label) => app.role('group', label);

/** From the report: the file of its `bookings` or `payments`. */
export async function exportCsv(app, what, delimiter = ',') {
  const saved = app.page.waitForEvent('download');
  await app.tap(`Export ${what} as CSV`);
  const file = await saved;
  return {
    name: file.suggestedFilename(),
    rows: parse(readFileSync(await file.path()), { bom: true, columns: true, delimiter }),
  };
}
