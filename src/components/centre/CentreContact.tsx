import { StyleSheet } from 'react-native';
import { callCentre, openDirections } from '../../hooks/centres/contactCentre';
import { useCentre } from '../../hooks/centres/useCentres';
import { Button } from '../primitives/Button';
import { Card, Row, Stack } from '../primitives/layout';
import { Hint, Text } from '../primitives/Text';

/** What a centre tells its players, and how to reach it. */
export function CentreContact({ centreId }: { centreId: string }) {
  const centre = useCentre(centreId);
  if (!centre) return null;
  const { name, phone, info } = centre;
  return (
    <Card>
      <Stack>
        <Text preset="strong">The centre</Text>
        <Hint selectable>{phone ?? name}</Hint>
      </Stack>
      {info && <Text preset="caption">{info}</Text>}
      <Row wraps gap="s">
        {phone && (
          <Stack style={styles.action}>
            <Button preset="secondary" isCompact icon="call" label="Call" onPress={() => callCentre(phone)} />
          </Stack>
        )}
        <Stack style={styles.action}>
          <Button
            preset="secondary"
            isCompact
            icon="directions"
            label="Directions"
            onPress={() => openDirections(centre)}
          />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
