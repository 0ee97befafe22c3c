import type { ReactNode } from 'react';
import { Loaded } from '../../components/primitives/states';
import { useCentreQuery, usePitches } from '../../hooks/centres/useCentres';
import type { Centre, Pitch } from '../../types/api/centres';

interface Props {
  centreId: string;
  children(centre: Centre, pitches: Pitch[]): ReactNode;
}

/** Waits for a centre and all of its pitches. */
export function WithVenue({ centreId, children }: Props) {
  const pitches = usePitches(centreId);
  return (
    <Loaded query={useCentreQuery(centreId)}>
      {(centre) => <Loaded query={pitches}>{(items) => children(centre, items)}</Loaded>}
    </Loaded>
  );
}
