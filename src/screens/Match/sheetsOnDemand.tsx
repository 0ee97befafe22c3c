// What opens from a match is no part of a browser's first load.
import { useEffect, type ComponentType } from 'react';
import { Sheet } from '../../components/primitives/Dialog';
import { onDemand } from '../../components/primitives/onDemand';

const load = () => import('./sheets');

const sheetOnDemand = <Props extends object>(title: string, pick: () => Promise<ComponentType<Props>>) =>
  onDemand(pick, ({ children }) => (
    <Sheet title={title} closeLabel="Close">
      {children}
    </Sheet>
  ));

export const CentreSheet = sheetOnDemand('Getting there', async () => (await load()).CentreSheet);
export const GuestNamesDialog = sheetOnDemand('Your guests', async () => (await load()).GuestNamesDialog);
export const MoreSheet = sheetOnDemand('More', async () => (await load()).MoreSheet);
export const PaymentsSheet = sheetOnDemand('Who has paid', async () => (await load()).PaymentsSheet);
export const SameAgainSheet = sheetOnDemand('Same again', async () => (await load()).SameAgainSheet);

export function PreloadSheets() {
  useEffect(() => {
    for (const sheet of [CentreSheet, GuestNamesDialog, MoreSheet, PaymentsSheet, SameAgainSheet])
      sheet.preload();
  }, []);
  return null;
}
