import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Notice } from '../../components/primitives/Notice';
import { usePitches } from '../../hooks/centres/useCentres';
import type { Centre } from '../../types/api/centres';
import { formatMoney, roundUpToUnit } from '../../types/rules/money';

interface Props {
  centre: Centre;
  currency: string;
  onAgreed(): void;
}

export function CurrencyDialog({ centre, currency, onAgreed }: Props) {
  const [pitch] = usePitches(centre.id).data ?? [];
  const priceIn = (code: string, cents: number) => formatMoney(roundUpToUnit(cents, code), code);
  return (
    <ConfirmDialog
      title={`Change the currency to ${currency}?`}
      message="Prices are not converted: each pitch and price band keeps its number, so set them again afterwards. Bookings already made keep their price and currency."
      confirmLabel={`Change to ${currency}`}
      closeLabel="Keep editing"
      isDestructive
      isLocal
      onConfirm={() => undefined}
      onDone={onAgreed}
    >
      {pitch && (
        <Notice
          tone="warning"
          message={`${pitch.name} would cost ${priceIn(currency, pitch.pricePerSlotCents)} instead of ${priceIn(centre.currency, pitch.pricePerSlotCents)}.`}
        />
      )}
    </ConfirmDialog>
  );
}
