import { StyleSheet } from 'react-native';
import { formatWeekdays } from '../../components/centre/week';
import { Button, IconButton } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { OfflineReason } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { useBands, useBandWrites } from '../../hooks/centres/useBands';
import { useCentre } from '../../hooks/centres/useCentres';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Centre, Pitch } from '../../types/api/centres';
import type { ScreenProps } from '../../types/app/routes';
import type { Band } from '../../types/rules/hours';
import { formatMoney } from '../../types/rules/money';
import { BandDialog } from './BandDialog';
import { WithVenue } from './WithVenue';
import { namePitches } from './wording';

interface Venue {
  centre: Centre;
  pitches: Pitch[];
}

const inWeekOrder = (a: Band, b: Band) =>
  Math.min(...a.weekdays) - Math.min(...b.weekdays) || a.from.localeCompare(b.from);

function BandList({ centre, pitches, bands }: Venue & { bands: Band[] }) {
  const openDialog = useDialog();
  const { removeBand } = useBandWrites(centre.id);
  const edit = (band?: Band) => openDialog(<BandDialog centre={centre} pitches={pitches} band={band} />);

  function toCard(band: Band) {
    const when = `${formatWeekdays(band.weekdays)} ${band.from}–${band.to}`;
    const where = namePitches(band.pitchIds, pitches);
    const askToRemove = () =>
      openDialog(
        <ConfirmDialog
          title="Remove this price band?"
          message={`${when} goes back to each pitch’s own price. Bookings already made keep theirs.`}
          confirmLabel="Remove band"
          closeLabel="Keep it"
          isDestructive
          onConfirm={() => removeBand(band)}
        />,
      );
    return (
      <Card key={JSON.stringify(band)} style={styles.card}>
        <Row gap="xs">
          <Stack grows>
            <Text preset="heading">{formatMoney(band.pricePerSlotCents, centre.currency)}</Text>
          </Stack>
          <IconButton icon="edit" label={`Edit ${when}, ${where}`} writes onPress={() => edit(band)} />
          <IconButton
            icon="remove"
            color="muted"
            label={`Remove ${when}, ${where}`}
            writes
            onPress={askToRemove}
          />
        </Row>
        <Text preset="strong">{when}</Text>
        <Hint>{where}</Hint>
      </Card>
    );
  }

  return (
    <>
      <Content>
        {bands.length === 0 ? (
          <EmptyState
            title="One price all week"
            message="Add a band to charge more on busy evenings, or less on quiet mornings."
          />
        ) : (
          <>
            {[...bands].sort(inWeekOrder).map(toCard)}
            <Hint>Any other slot costs its pitch’s own price. Bookings already made keep theirs.</Hint>
          </>
        )}
      </Content>
      <Footer>
        <Button icon="plus" label="Add a price band" writes onPress={() => edit()} />
        <OfflineReason />
      </Footer>
    </>
  );
}

export function PricesScreen({ route }: ScreenProps<'Prices'>) {
  const { centreId } = route.params;
  const query = useBands(centreId);
  return (
    <Screen title="Price bands" subtitle={useCentre(centreId)?.name}>
      <WithVenue centreId={centreId}>
        {(centre, pitches) => (
          <Loaded query={query}>
            {({ bands }) => <BandList centre={centre} pitches={pitches} bands={bands} />}
          </Loaded>
        )}
      </WithVenue>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: space.xs, paddingRight: space.xs } });
