import { CentreContact } from '../../../components/centre/CentreContact';
import { Sheet } from '../../../components/primitives/Dialog';
import { Text } from '../../../components/primitives/Text';
import type { Match } from '../../../types/api/matches';

export const CentreSheet = ({ match }: { match: Match }) => (
  <Sheet title={match.centreName} closeLabel="Close">
    <Text selectable>{match.addressText}</Text>
    <CentreContact centreId={match.centreId} />
  </Sheet>
);
