import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeOwedBack } from '../../components/booking/describeOwedBack';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { Card, Divider, Row, Stack, Tap } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { space, TARGET } from '../../components/theme';
import { useOwedBack } from '../../hooks/money/useOwedBack';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { OwedBack } from '../../types/api/owed';
import { formatKickOff } from '../../types/wording/phrases';
import { Section } from './Section';

/** A cancelled series can leave a refund for each of its weeks. */
const FIRST_SHOWN = 3;

/** Someone who has left a match may no longer be let in to see it. */
function useOpenOwed({ kind, bookingId, matchId }: OwedBack) {
  const navigation = useAppNavigation();
  if (bookingId && (kind === 'from_centre' || !matchId))
    return () => navigation.navigate('Booking', { bookingId });
  return matchId ? () => navigation.navigate('Match', { matchId }) : undefined;
}

function OwedRow({ item }: { item: OwedBack }) {
  const open = useOpenOwed(item);
  const row = (
    <Row style={styles.row}>
      <Stack grows>
        <Text preset="strong">{describeOwedBack(item)}</Text>
        <Hint>
          {formatKickOff(item)} · {item.centreName}
        </Hint>
      </Stack>
      {open && <Icon name="next" color="muted" />}
    </Row>
  );
  return open ? <Tap onPress={open}>{row}</Tap> : row;
}

/** The way to money on what has left Home's other lists: a cancelled game, or a match that the user left. */
export function MoneyBack() {
  const items = useOwedBack().data ?? [];
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  const shown = showsAll ? items : items.slice(0, FIRST_SHOWN);
  return (
    <Section title="Money back">
      <Card style={styles.card}>
        {shown.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <OwedRow item={item} />
          </Fragment>
        ))}
        {shown.length < items.length && (
          <Button
            preset="quiet"
            isCompact
            label={`See all ${items.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.s, gap: space.s },
  row: { minHeight: TARGET },
});
