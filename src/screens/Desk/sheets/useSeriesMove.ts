import { useMovePreview } from '../../../hooks/desk/useReservations';
import type { Reservation } from '../../../types/api/desk';
import type { MovePreviewRequest } from '../../../types/api/move';

/** A proposal is one booking's, so each of the following gets its own. Its old price, typed, is no new price. */
export function pricingOf(
  reservation: Reservation,
  isFollowing: boolean,
  cents: number | undefined,
  isTyped: boolean,
) {
  const scalesPrices = isFollowing && !isTyped;
  return { scalesPrices, priceCents: scalesPrices || cents === reservation.priceCents ? undefined : cents };
}

/** What the server would make of a move with "This and following". */
export function useSeriesMove(reservation: Reservation, asked: MovePreviewRequest | undefined) {
  const { data: preview, error } = useMovePreview(reservation, asked);
  // Confirming shows such a refusal beside its field.
  const isFieldRefused = error?.code === 'invalid_input';
  return {
    preview,
    clashes: preview?.clashes ?? [],
    isKnown: !asked || preview !== undefined || isFieldRefused,
    failure: error && !isFieldRefused ? error : undefined,
  };
}
