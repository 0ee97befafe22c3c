import { BareScreen } from '../../components/primitives/BareScreen';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/states';
import { howToUpdate } from './howToUpdate';

/** The server no longer serves this version of the app. */
export const UpdateScreen = () => (
  <BareScreen>
    <EmptyState
      title="Update the app"
      message={`This version is too old. ${howToUpdate.advice} You stay signed in, and your bookings stand.`}
    >
      <Button label={howToUpdate.label} onPress={howToUpdate.run} />
    </EmptyState>
  </BareScreen>
);
